export { CountScreen as default } from "@/features/accounts/CountScreen";
