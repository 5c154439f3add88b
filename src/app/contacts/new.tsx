export { NewContactScreen as default } from "@/features/contacts/NewContactScreen";
