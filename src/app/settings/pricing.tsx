export { PricingScreen as default } from "@/features/settings/PricingScreen";
