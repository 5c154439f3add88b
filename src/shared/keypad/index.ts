export { AmountSheet } from "./AmountSheet";
export { Keypad } from "./Keypad";
export { useKeyed } from "./useKeyed";
export { useKeyedAmount } from "./useKeyedAmount";
