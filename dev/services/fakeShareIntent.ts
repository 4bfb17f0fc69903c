import type { IncomingShare, ShareIntentService } from "@keepdear/mobile/src/services/shareIntent";
import { createLaunchEmitter } from "./launchEmitter";

export type FakeShareIntent = ShareIntentService & {
  /** Before the app has subscribed, this is the share that launches it. */
  receiveShare(share: IncomingShare): void;
};

export function createFakeShareIntent(): FakeShareIntent {
  const shares = createLaunchEmitter<IncomingShare>();
  return { subscribe: shares.subscribe, receiveShare: shares.emit };
}
