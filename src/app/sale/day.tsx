export { DayScreen as default } from "@/features/sale/DayScreen";
