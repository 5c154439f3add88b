export { AmountSheet } from "./AmountSheet";
export { Keypad } from "./Keypad";
export { Meanings } from "./Meanings";
export { useKeyed } from "./useKeyed";
export { useKeyedAmount } from "./useKeyedAmount";
