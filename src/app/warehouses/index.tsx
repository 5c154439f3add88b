export { WarehousesScreen as default } from "@/features/stock/WarehousesScreen";
