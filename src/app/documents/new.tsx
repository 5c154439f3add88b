export { NewDocumentScreen as default } from "@/features/documents/editor/NewDocumentScreen";
