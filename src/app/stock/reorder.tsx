export { ReorderScreen as default } from "@/features/stock/ReorderScreen";
