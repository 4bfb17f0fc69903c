import type {
  AppleAuthenticationService,
  AppleCredential,
} from "@keepdear/mobile/src/services/appleAuthentication";
import { FakeAppleButton } from "./fakeComponents";

export type FakeAppleAuthentication = AppleAuthenticationService & {
  /** The default is false, as on Android. */
  setAvailable(isAvailable: boolean): void;
  /** The default is null, which cancels. An `Error` makes `signIn` reject. */
  setResult(result: AppleCredential | Error | null): void;
};

export function createFakeAppleAuthentication(): FakeAppleAuthentication {
  let isAvailable = false;
  let result: AppleCredential | Error | null = null;
  return {
    isAvailable: async () => isAvailable,
    async signIn() {
      if (result instanceof Error) throw result;
      return result;
    },
    Button: FakeAppleButton,
    setAvailable(value) {
      isAvailable = value;
    },
    setResult(value) {
      result = value;
    },
  };
}
