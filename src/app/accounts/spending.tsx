export { SpendingScreen as default } from "@/features/accounts/SpendingScreen";
