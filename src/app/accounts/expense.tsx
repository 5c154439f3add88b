export { ExpenseScreen as default } from "@/features/accounts/MoneyInOutScreen";
