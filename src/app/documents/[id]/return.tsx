export { ReturnScreen as default } from "@/features/documents/corrections/ReturnScreen";
