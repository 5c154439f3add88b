export { CorrectScreen as default } from "@/features/documents/corrections/CorrectScreen";
