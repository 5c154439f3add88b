export { BatchScreen as default } from "@/features/stock/BatchScreen";
