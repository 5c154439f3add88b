export { OpenItemsScreen as default } from "@/features/contacts/OpenItemsScreen";
