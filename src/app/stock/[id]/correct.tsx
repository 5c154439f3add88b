export { CorrectStockEntryScreen as default } from "@/features/stock/StockEntryScreen";
