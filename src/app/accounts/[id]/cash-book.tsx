export { CashBookScreen as default } from "@/features/accounts/CashBookScreen";
