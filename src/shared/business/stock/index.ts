export { BATCH_ICONS } from "./batchIcons";
export { CountWarning } from "./CountWarning";
export { ProductRow } from "./ProductRow";
export { useQuantityText } from "./useQuantityText";
