export { CloseDayScreen as default } from "@/features/accounts/CloseDayScreen";
