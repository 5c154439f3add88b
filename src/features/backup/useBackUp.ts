import { useState } from "react";
import { markBackedUp } from "@/ledger/backup/write";
import type { Progress } from "@/ledger/progress";
import type { HandOver } from "@/services/files";
import { toast } from "@/shared/components";
import { useBook, useRefreshLedger, useShop } from "@/shared/data";
import { useShelf } from "@/shared/data/useShelf";
import { i18n } from "@/shared/i18n";
import { backUpToFolder, backUpToShare, type MadeBackup } from "./makeBackup";
import { useLongWork, type LongWork } from "./useLongWork";

interface BackingUp extends Omit<LongWork<MadeBackup>, "start"> {
  /** What has become of the file. Only "sent" counts as a backup. */
  fate: HandOver;
  share: () => void;
  shareAgain: () => void;
  saveToFolder: () => void;
  /** The owner's answer, where the system does not tell. */
  answer: (arrived: boolean) => void;
}

export function useBackUp(): BackingUp {
  const book = useBook();
  const { name } = useShop();
  const { shelf } = useShelf();
  const refresh = useRefreshLedger();
  const { start, ...work } = useLongWork<MadeBackup>();
  const [fate, setFate] = useState<HandOver>("dismissed");

  async function settle({ written }: MadeBackup, outcome: HandOver): Promise<void> {
    setFate(outcome);
    // Until the books are repaired, they must not be taken for ones that a backup holds in full.
    const lacksRecords = written.salvaged && !!written.loss?.missing.length;
    // The file is out. A disk too full to note that only means that Today asks again.
    if (outcome === "sent" && !lacksRecords) await markBackedUp(book, written).then(refresh, () => undefined);
  }

  function handOver(made: MadeBackup): void {
    setFate("dismissed");
    made.outgoing?.handOver().then(
      (outcome) => settle(made, outcome),
      () => toast(i18n.t("backup.unsent.failed"), { tone: "error" }),
    );
  }

  async function makeAndShare(report: Progress): Promise<MadeBackup> {
    const made = await backUpToShare(shelf, book.today, name, report);
    handOver(made);
    return made;
  }

  async function makeInFolder(report: Progress): Promise<MadeBackup | undefined> {
    const made = await backUpToFolder(shelf, book.today, name, report);
    if (made) await settle(made, "sent");
    return made;
  }

  return {
    ...work,
    fate,
    share: () => start(makeAndShare),
    shareAgain: () => work.result && handOver(work.result),
    saveToFolder: () => start(makeInFolder),
    answer: (arrived) => void (work.result && settle(work.result, arrived ? "sent" : "dismissed")),
  };
}
