export { EntryScreen as default } from "@/features/accounts/EntryScreen";
