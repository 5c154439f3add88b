export { MonthlyScreen as default } from "@/features/reports/MonthlyScreen";
