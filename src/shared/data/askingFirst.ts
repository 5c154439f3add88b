import type { Book } from "@/ledger/book";
import { Refusal, type RefusalCode, type RefusalDetails } from "@/ledger/refusal";
import { choose, confirm } from "../components/Confirm";
import type { Format } from "../format/createFormat";
import { i18n } from "../i18n/translator";

type Question = (details: RefusalDetails, format: Format) => Promise<Partial<Book> | null>;

/** The refusals that only the owner can settle, each giving the answer to try again with. */
const QUESTIONS: Partial<Record<RefusalCode, Question>> = {
  async countedThatDay(details) {
    const countOrder = await choose({
      title: i18n.t("form.counted.title"),
      message: i18n.t("form.counted.message", details),
      options: (["before", "after"] as const).map((value) => ({
        value,
        label: i18n.t(`form.counted.${value}`),
      })),
    });
    return countOrder && { countOrder };
  },

  async drawerShort({ name, currency, held, left }, format) {
    const money = (amount: unknown): string => format.money(Number(amount), String(currency));
    const agreed = await confirm({
      title: i18n.t("form.drawerShort.title", { name, amount: money(held) }),
      message: i18n.t("form.drawerShort.message", { amount: money(left) }),
      confirmLabel: i18n.t("common.saveAnyway"),
    });
    return agreed ? { mindsCash: false } : null;
  },
};

/** Saves, after asking whatever the ledger needs to know. Backing out saves nothing. */
export async function askingFirst<Result>(
  book: Book,
  format: Format,
  save: (book: Book) => Promise<Result>,
): Promise<Result> {
  try {
    return await save(book);
  } catch (error) {
    const answer = error instanceof Refusal && (await QUESTIONS[error.code]?.(error.details, format));
    if (!answer) throw error;
    return askingFirst({ ...book, ...answer }, format, save);
  }
}
