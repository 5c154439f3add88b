export { ReadyInvoices } from "./ReadyInvoices";
export { TurnRow } from "./TurnRow";
export { useIssuingTurns } from "./useIssuingTurns";
