import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { textSharer } from "@/services/shareText";
import { toast } from "../components";
import { useShop } from "../data";
import { translatorFor, type Translator } from "../i18n";
import type { PrintedPage } from "./model";

type Writer<Content> = (translator: Translator) => Content | Promise<Content>;

export interface Sharing {
  sharePdf: (write: Writer<PrintedPage>) => void;
  /** `title` becomes the subject in a mail app. */
  shareText: (write: Writer<string>, title: string) => void;
  busy: boolean;
}

/**
 * Shares in the reader's `language`, by default the business's. A second tap is ignored, and a failure shows
 * as a toast. The printing code is loaded on first use.
 */
export function useSharing(language?: string | null): Sharing {
  const { t } = useTranslation();
  const shop = useShop();
  const [busy, setBusy] = useState(false);
  const started = useRef(false);

  function start(share: (translator: Translator) => Promise<void>): void {
    if (started.current) return;
    started.current = true;
    setBusy(true);
    void translatorFor(language ?? shop.language, shop.country)
      .then(share)
      .catch(() => toast(t("print.failed"), { tone: "error" }))
      .finally(() => {
        started.current = false;
        setBusy(false);
      });
  }

  return {
    busy,
    sharePdf: (write) =>
      start(async (translator) =>
        (await loadPrinting()).sharePage(await write(translator), translator, shop.country),
      ),
    shareText: (write, title) =>
      start(async (translator) => {
        if ((await textSharer.share(await write(translator), title)) === "copied") toast(t("print.copied"));
      }),
  };
}

const loadPrinting = (): Promise<typeof import("./sharePage")> => import("./sharePage");
