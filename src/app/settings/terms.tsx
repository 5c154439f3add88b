export { TermsScreen as default } from "@/features/documents/TermsScreen";
