export { CollectScreen as default } from "@/features/payments/CollectScreen";
