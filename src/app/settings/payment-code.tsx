export { PaymentCodeScreen as default } from "@/features/payments/PaymentCodeScreen";
