export { writeAgedBalances } from "./balances";
export { writeInvoices } from "./invoices";
export { writePayments } from "./payments";
export { writeDeadStock, writeInventory, writeMonthly, writeProfit } from "./reports";
