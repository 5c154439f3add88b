import type { ReactElement } from "react";
import { shortagesOfCopies, type Turn } from "@/ledger/documents/repeats";
import { useLedgerQuery } from "@/shared/data";
import { StockWarning } from "../papers";

/** Stands above the button that issues them. */
export function TurnsWarning({ turns }: { turns: readonly Turn[] }): ReactElement {
  const { data = [] } = useLedgerQuery(
    shortagesOfCopies,
    turns.map(({ invoiceId }) => invoiceId),
  );
  return <StockWarning short={data} />;
}
