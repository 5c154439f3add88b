export { EarningsScreen as default } from "@/features/reports/EarningsScreen";
