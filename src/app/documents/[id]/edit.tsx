export { EditDocumentScreen as default } from "@/features/documents/editor/EditDocumentScreen";
