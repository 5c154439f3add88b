export { DeadStockScreen as default } from "@/features/reports/DeadStockScreen";
