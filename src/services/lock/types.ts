/** "unguarded" is a phone with no screen lock, which has nothing to ask for. */
export type Proof = "owner" | "refused" | "unguarded";

export interface ScreenLock {
  isSet(): Promise<boolean>;
  /** Asks for the phone's fingerprint, face or PIN. */
  ask(reason: string): Promise<Proof>;
  /** On Android this also stops screenshots, since one flag does both. */
  hideInSwitcher(hidden: boolean): Promise<void>;
}
