export { ChangePricesScreen as default } from "@/features/prices/ChangePricesScreen";
