export { CodeCard } from "./CodeCard";
export { PaymentCodeButton } from "./PaymentCodeButton";
export { paymentCodeFor } from "./payloads";
