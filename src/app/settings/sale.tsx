export { SaleSettingsScreen as default } from "@/features/settings/SaleSettingsScreen";
