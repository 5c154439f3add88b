export { ReadyInvoices } from "./ReadyInvoices";
export { TurnRow } from "./TurnRow";
export { TurnsWarning } from "./TurnsWarning";
export { useIssuingTurns } from "./useIssuingTurns";
