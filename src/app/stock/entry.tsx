export { StockEntryScreen as default } from "@/features/stock/StockEntryScreen";
