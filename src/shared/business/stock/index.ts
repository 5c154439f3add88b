export { BATCH_ICONS } from "./batchIcons";
export { ProductRow } from "./ProductRow";
export { useQuantityText } from "./useQuantityText";
