export { SaleScreen as default } from "@/features/sale/SaleScreen";
