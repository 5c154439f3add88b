export { InventoryScreen as default } from "@/features/reports/InventoryScreen";
