import { useEffect, useState } from "react";
import type { StagedBackup } from "@/ledger/backup/shelf";
import { cryptography } from "@/services/crypto";
import { files, type PickedFile } from "@/services/files";
import { useShelf } from "@/shared/data/useShelf";
import { useLongWork, type LongWork } from "./useLongWork";

interface Staging extends Omit<LongWork<StagedBackup>, "start"> {
  /** Rejects when the picker fails. */
  choose: () => Promise<void>;
  /** Checks the chosen file again, with its key. */
  unlock: (key: string) => void;
}

/** Picks a backup, and has it loaded and checked. Leaving the screen throws that away. */
export function useStaging(): Staging {
  const { shelf } = useShelf();
  const { start, ...work } = useLongWork<StagedBackup>();
  const [file, setFile] = useState<PickedFile>();

  useEffect(() => () => void shelf.discardStaged().catch(() => undefined), [shelf]);
  useEffect(() => file?.discard, [file]);

  function stage(picked: PickedFile, key?: string): void {
    start(async (report) => {
      const staged = await shelf.stage(picked, { ...cryptography, report }, key);
      picked.discard();
      return staged;
    });
  }

  async function choose(): Promise<void> {
    const picked = await files.pick();
    if (!picked) return;
    setFile(picked);
    stage(picked);
  }

  return { ...work, choose, unlock: (key) => file && stage(file, key) };
}
