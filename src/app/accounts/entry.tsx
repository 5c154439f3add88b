export { MoneyInOutScreen as default } from "@/features/accounts/MoneyInOutScreen";
