export { BATCH_ICONS } from "./batchIcons";
export { ProductRow } from "./ProductRow";
export { RateInput } from "./RateInput";
export { USUAL_PACKS } from "./quantityText";
export { useQuantityText } from "./useQuantityText";
