export { NumbersScreen as default } from "@/features/documents/NumbersScreen";
