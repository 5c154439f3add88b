export { EditProductScreen as default } from "@/features/products/ProductFormScreen";
