export { ProfitScreen as default } from "@/features/reports/ProfitScreen";
