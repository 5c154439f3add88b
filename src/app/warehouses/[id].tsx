export { WarehouseScreen as default } from "@/features/stock/WarehouseScreen";
