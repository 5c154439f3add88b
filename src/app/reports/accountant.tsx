export { AccountantScreen as default } from "@/features/reports/AccountantScreen";
