export { AdjustScreen as default } from "@/features/stock/AdjustScreen";
