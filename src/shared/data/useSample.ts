import { createContext, useContext } from "react";
import type { SampleSetting } from "@/ledger/sample/story";

export interface SampleAccess {
  /** True while the sample shop is shown in place of the owner's books. */
  isOpen: boolean;
  open: (setting: SampleSetting) => Promise<void>;
  leave: () => void;
}

export const SampleContext = createContext<SampleAccess | null>(null);

export const useIsSample = (): boolean => useContext(SampleContext)?.isOpen ?? false;

export function useSample(): SampleAccess {
  const access = useContext(SampleContext);
  if (!access) throw new Error("useSample needs a BookProvider above it");
  return access;
}
