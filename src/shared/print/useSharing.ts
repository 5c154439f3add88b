import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { businessLogo } from "@/ledger/documents/letterhead";
import { textSharer } from "@/services/shareText";
import { toast } from "../components";
import { useBook, useShop } from "../data";
import { translatorFor, type Translator } from "../i18n";
import type { PrintedPage, RollWidth } from "./model";

type Writer<Content> = (translator: Translator) => Content | Promise<Content>;

export interface ShareOptions {
  /** The reader's, where it was not known when the screen was drawn. */
  language?: string | null;
  /** It has been handed to another app or to a printer. */
  onShared?: () => void;
}

export interface Sharing {
  sharePdf: (write: Writer<PrintedPage>, options?: ShareOptions) => void;
  printRoll: (write: Writer<PrintedPage>, width: RollWidth, options?: ShareOptions) => void;
  /** `title` becomes the subject in a mail app. */
  shareText: (write: Writer<string>, title: string, options?: ShareOptions) => void;
  busy: boolean;
}

/**
 * Shares in the reader's `language`, by default the business's. A second tap is ignored, and a failure shows
 * as a toast. The printing code is loaded on first use.
 */
export function useSharing(language?: string | null): Sharing {
  const { t } = useTranslation();
  const book = useBook();
  const shop = useShop();
  const [busy, setBusy] = useState(false);
  const started = useRef(false);

  /** `share` says whether it went. */
  function start(
    options: ShareOptions | undefined,
    share: (translator: Translator) => Promise<boolean>,
  ): void {
    if (started.current) return;
    started.current = true;
    setBusy(true);
    void translatorFor(options?.language ?? language ?? shop.language, shop.country)
      .then(share)
      .then((went) => went && options?.onShared?.())
      .catch(() => toast(t("print.failed"), { tone: "error" }))
      .finally(() => {
        started.current = false;
        setBusy(false);
      });
  }

  const print = (write: Writer<PrintedPage>, roll?: RollWidth, options?: ShareOptions): void =>
    start(options, async (translator) => {
      const stationery = { country: shop.country, logo: await businessLogo(book), roll };
      await (await loadPrinting()).sharePage(await write(translator), translator, stationery);
      return true;
    });

  return {
    busy,
    sharePdf: (write, options) => print(write, undefined, options),
    printRoll: print,
    shareText: (write, title, options) =>
      start(options, async (translator) => {
        const outcome = await textSharer.share(await write(translator), title);
        if (outcome === "copied") toast(t("print.copied"));
        return outcome !== "cancelled";
      }),
  };
}

const loadPrinting = (): Promise<typeof import("./sharePage")> => import("./sharePage");
