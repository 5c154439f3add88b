import type { Book } from "@/ledger/book";
import type { Period } from "@/ledger/dates/calendar";
import { earnings, expensesByCategory } from "@/ledger/reports/earnings";
import { vatReport } from "@/ledger/reports/vat";
import type { Translator } from "@/shared/i18n/translator";
import type { CsvWriting } from "./hooks/useCsvExport";
import { earningsStatement, statementRows, vatStatement, type Statement } from "./statements";

export interface StatementOrder {
  name: "earnings" | "vat";
  period: Period;
  keepsStock: boolean;
}

type Voice = Pick<Translator, "t" | "format">;

/** In full, as it is shared. */
export async function readStatements(
  voice: Voice,
  book: Book,
  { name, period, keepsStock }: StatementOrder,
): Promise<Statement[]> {
  if (name === "vat") return (await vatReport(book, period)).map((report) => vatStatement(voice, report));
  const [rows, expenses] = await Promise.all([earnings(book, period), expensesByCategory(book, period)]);
  return rows.map((row) => earningsStatement(voice, row, { keepsStock, expenses }));
}

export const statementCsv =
  (voice: Voice, book: Book, order: StatementOrder): CsvWriting =>
  async (csv, target) =>
    (order.name === "vat" ? csv.writeVat : csv.writeEarnings)(
      target,
      statementRows(await readStatements(voice, book, order)),
    );
