export { CheckBooksScreen as default } from "@/features/backup/CheckBooksScreen";
