export { MoveMoneyScreen as default } from "@/features/accounts/MoveMoneyScreen";
