export { StockTransferScreen as default } from "@/features/stock/StockTransferScreen";
