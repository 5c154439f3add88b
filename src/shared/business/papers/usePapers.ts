import { businessDetails } from "@/ledger/business/queries";
import { noteShared } from "@/ledger/documents/letterhead";
import { documentView } from "@/ledger/documents/view";
import { refuse } from "@/ledger/refusal";
import { toast } from "@/shared/components";
import { useBook, useLedgerOperation } from "@/shared/data";
import { i18n } from "@/shared/i18n";
import { useSharing, type RollWidth } from "@/shared/print";
import { kindName } from "./names";

export interface Papers {
  sharePdf: (documentId: number) => void;
  shareText: (documentId: number) => void;
  /** On a till's roll, through the system's print. */
  print: (documentId: number, width: RollWidth) => void;
  busy: boolean;
}

const loadWriting = (): Promise<typeof import("./writing")> => import("./writing");

/** Hands over any document as it is at that moment, in its contact's language, and notes that it has gone. */
export function usePapers(): Papers {
  const book = useBook();
  const sharing = useSharing();
  const noting = useLedgerOperation(noteShared, { repeatable: true });

  async function share(id: number, as: "pdf" | "text" | RollWidth): Promise<void> {
    const view = await documentView(book, id);
    const shop = (await businessDetails(book)) ?? refuse("notSetUp");
    const { pageToSend, textToSend } = await loadWriting();
    const options = { language: view.contact?.language, onShared: () => noting.attempt(id) };
    if (as === "text") {
      const title = view.number ?? kindName(i18n.t, view);
      sharing.shareText((translator) => textToSend(view, shop, translator), title, options);
    } else if (as === "pdf") {
      sharing.sharePdf((translator) => pageToSend(view, shop, translator), options);
    } else {
      sharing.printRoll((translator) => pageToSend(view, shop, translator), as, options);
    }
  }

  const start = (...what: Parameters<typeof share>): void =>
    void share(...what).catch(() => toast(i18n.t("print.failed"), { tone: "error" }));
  return {
    sharePdf: (id) => start(id, "pdf"),
    shareText: (id) => start(id, "text"),
    print: start,
    busy: sharing.busy,
  };
}
