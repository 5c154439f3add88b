export { ContactPriceFields } from "./ContactPriceFields";
export { ListSheet } from "./ListSheet";
export { useOwnPrices } from "./useOwnPrices";
export { useListSummary } from "./useListSummary";
