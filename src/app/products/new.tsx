export { NewProductScreen as default } from "@/features/products/ProductFormScreen";
