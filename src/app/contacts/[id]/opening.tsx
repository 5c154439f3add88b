export { OpeningBalanceScreen as default } from "@/features/contacts/OpeningBalanceScreen";
