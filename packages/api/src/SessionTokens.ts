import type { AccessTokenSource, ApiClient } from "./ApiClient";
import { ApiError } from "./errors";

export type TokenPair = { accessToken: string; refreshToken: string };

type SessionTokensOptions = {
  tokenPair: TokenPair;
  /** A client without tokens of its own. */
  publicApi: ApiClient;
  onRotated(tokenPair: TokenPair): void;
  /** Called when the server rejects the refresh token, never for a network or server failure. */
  onRejected(): void;
};

/** Holds a session's tokens. Concurrent callers share one refresh request. */
export class SessionTokens implements AccessTokenSource {
  private readonly options: SessionTokensOptions;
  private tokenPair: TokenPair;
  private activeRefresh: Promise<void> | null = null;

  constructor(options: SessionTokensOptions) {
    this.options = options;
    this.tokenPair = options.tokenPair;
  }

  getAccessToken(): string {
    return this.tokenPair.accessToken;
  }

  async refreshAccessToken(rejectedToken: string): Promise<void> {
    if (rejectedToken !== this.tokenPair.accessToken) return;
    this.activeRefresh ??= this.rotateTokens().finally(() => {
      this.activeRefresh = null;
    });
    await this.activeRefresh;
  }

  private async rotateTokens(): Promise<void> {
    try {
      const { accessToken, refreshToken } = await this.options.publicApi.request(
        "post",
        "/v1/auth/access-tokens",
        { body: { refreshToken: this.tokenPair.refreshToken } },
      );
      this.tokenPair = { accessToken, refreshToken };
      this.options.onRotated(this.tokenPair);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) this.options.onRejected();
      throw error;
    }
  }
}
