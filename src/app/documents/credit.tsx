export { CreditScreen as default } from "@/features/documents/corrections/CreditScreen";
