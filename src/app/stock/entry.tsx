export { EntryScreen as default } from "@/features/stock/EntryScreen";
