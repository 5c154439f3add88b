import type { Book } from "@/ledger/book";
import { Refusal } from "@/ledger/refusal";
import { choose } from "../components/Confirm";
import { i18n } from "../i18n/translator";

/** Only the owner knows whether something came before a count of the same day. Backing out saves nothing. */
export async function askingAboutCounts<Result>(
  book: Book,
  save: (book: Book) => Promise<Result>,
): Promise<Result> {
  try {
    return await save(book);
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== "countedThatDay") throw error;
    const countOrder = await choose({
      title: i18n.t("form.counted.title"),
      message: i18n.t("form.counted.message", error.details),
      options: (["before", "after"] as const).map((value) => ({
        value,
        label: i18n.t(`form.counted.${value}`),
      })),
    });
    if (countOrder === null) throw error;
    return save({ ...book, countOrder });
  }
}
