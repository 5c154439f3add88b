export { VatScreen as default } from "@/features/reports/VatScreen";
