export { CountScreen as default } from "@/features/stock/CountScreen";
