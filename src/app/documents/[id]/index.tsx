export { DocumentScreen as default } from "@/features/documents/view/DocumentScreen";
