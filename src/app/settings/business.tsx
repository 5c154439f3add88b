export { BusinessDetailsScreen as default } from "@/features/settings/BusinessDetailsScreen";
