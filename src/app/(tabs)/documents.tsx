export { DocumentsScreen as default } from "@/features/documents/list/DocumentsScreen";
