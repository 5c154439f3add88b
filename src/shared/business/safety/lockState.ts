import { create } from "zustand";
import { screenLock } from "@/services/lock";
import type { Proof } from "@/services/lock/types";
import { i18n } from "@/shared/i18n";

interface LockState {
  /** The phone is known to be in its owner's hands. It outlives a change of books. */
  proven: boolean;
  /** The system's question is up. It takes the app off the screen, which is no leaving. */
  asking: boolean;
}

export const useLockState = create<LockState>(() => ({ proven: false, asking: false }));

export async function proveOwner(): Promise<Proof> {
  if (useLockState.getState().asking) return "refused";
  useLockState.setState({ asking: true });
  const proof =
    (await screenLock?.ask(i18n.t("safety.lock.prompt")).catch((): Proof => "refused")) ?? "unguarded";
  useLockState.setState(({ proven }) => ({ asking: false, proven: proven || proof !== "refused" }));
  return proof;
}
