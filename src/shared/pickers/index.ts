export { AccountField, AccountPicker, AccountSheet, useAccountChoice } from "./AccountPicker";
export { ContactField, ContactPicker } from "./ContactPicker";
export { ContactSheet } from "./ContactSheet";
export { NewProductSheet } from "./NewProductSheet";
export { ProductField, ProductPicker, ProductSheet } from "./ProductPicker";
export { ProductResults } from "./ProductResults";
export { ProductSearchBar } from "./ProductSearchBar";
export { useFreeLimit } from "./useFreeLimit";
export { useWarehouseChoice, WarehouseField, WarehousePicker } from "./WarehousePicker";
