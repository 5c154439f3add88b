export { BehindScreen as default } from "@/features/reports/BehindScreen";
