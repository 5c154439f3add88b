export { useBook, useShop } from "./useBook";
export { useDeletion } from "./useDeletion";
export { useKeptWork } from "./useKeptWork";
export { useLedgerOperation, useRefreshLedger } from "./useLedgerOperation";
export { useLedgerPages, useLedgerQuery } from "./useLedgerQuery";
export { wholeList } from "./wholeList";
export { usePreference } from "./usePreference";
export { useTrade } from "./useTrade";
