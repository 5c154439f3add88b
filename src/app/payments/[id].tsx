export { PaymentScreen as default } from "@/features/payments/PaymentScreen";
