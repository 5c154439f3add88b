export { useBook, useShop } from "./useBook";
export { useLedgerOperation, useRefreshLedger } from "./useLedgerOperation";
export { useLedgerPages, useLedgerQuery } from "./useLedgerQuery";
