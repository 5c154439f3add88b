export { StockCountScreen as default } from "@/features/stock/StockCountScreen";
