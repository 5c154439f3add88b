export { writeAgedBalances } from "./balances";
export { writeInvoices } from "./invoices";
export { writePayments } from "./payments";
export {
  writeDeadStock,
  writeEarnings,
  writeInventory,
  writeMonthly,
  writeProfit,
  writeVat,
} from "./reports";
