import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { CsvTarget } from "@/ledger/exports/csv";
import { files } from "@/services/files";
import { toast } from "@/shared/components";
import { useShop } from "@/shared/data";
import { csvWords } from "../csvWords";

export type CsvWriting = (writers: typeof import("@/ledger/exports"), target: CsvTarget) => Promise<void>;

interface CsvExport {
  /** Writes a file and offers it for sharing. On the free plan it opens Upgrade. */
  start: (title: string, writing: CsvWriting) => void;
  /** The title of the file that is being written. */
  busyWith: string | null;
}

async function writeAndOffer(
  title: string,
  words: Omit<CsvTarget, "write">,
  writing: CsvWriting,
): Promise<void> {
  const writers = await import("@/ledger/exports");
  const file = await files.create(title, "csv");
  try {
    await writing(writers, { ...words, write: (piece) => file.write(piece) });
    await file.offer();
  } finally {
    file.discard();
  }
}

export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const { isPro } = useShop();
  const [busyWith, setBusyWith] = useState<string | null>(null);
  // A double tap comes before the next render.
  const running = useRef(false);

  function start(title: string, writing: CsvWriting): void {
    if (!isPro) return router.navigate("/upgrade?reason=export");
    if (running.current) return;
    running.current = true;
    setBusyWith(title);
    void writeAndOffer(title, csvWords(t), writing)
      .catch(() => toast(t("exports.failed"), { tone: "error" }))
      .finally(() => {
        running.current = false;
        setBusyWith(null);
      });
  }

  return { start, busyWith };
}
