export { PriceListScreen as default } from "@/features/prices/PriceListScreen";
