export { DeliveryScreen as default } from "@/features/stock/DeliveryScreen";
