import type { Business } from "@/ledger/business/model";
import type { DocumentView } from "@/ledger/documents/view";
import type { Translator } from "@/shared/i18n/translator";
import type { PrintedPage } from "@/shared/print";
import { paragraphs } from "../debts/plainText";
import type { PaymentRequest } from "../paymentCode/model";
import { paymentPicture, paymentText } from "../paymentCode/writing";
import { documentPage } from "./documentPage";
import { documentText } from "./documentText";

/** Only an invoice that is still owed can be paid from. */
const requestOf = ({ side, open, currency, number }: DocumentView): PaymentRequest | null =>
  side === "sale" && open > 0 && number ? { amount: open, currency, reference: number } : null;

export async function pageToSend(
  view: DocumentView,
  shop: Business,
  translator: Translator,
): Promise<PrintedPage> {
  const request = requestOf(view);
  const picture = request && (await paymentPicture(translator, shop, request));
  return { ...documentPage(view, shop, translator), picture };
}

export function textToSend(view: DocumentView, shop: Business, translator: Translator): string {
  const request = requestOf(view);
  return paragraphs(
    [documentText(view, shop, translator)],
    [request && paymentText(translator, shop, request)],
  );
}
