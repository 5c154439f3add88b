export { PriceListsScreen as default } from "@/features/prices/PriceListsScreen";
