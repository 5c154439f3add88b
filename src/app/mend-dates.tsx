export { MendDatesScreen as default } from "@/features/today/MendDatesScreen";
