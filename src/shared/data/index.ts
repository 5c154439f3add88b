export { useBook, useShop } from "./useBook";
export { useDeletion } from "./useDeletion";
export { useDraft } from "./useDraft";
export { useLedgerOperation, useRefreshLedger } from "./useLedgerOperation";
export { useLedgerPages, useLedgerQuery } from "./useLedgerQuery";
export { wholeList } from "./wholeList";
