export { UnpaidBillsScreen as default } from "@/features/contacts/ContactScreen";
