export { ProductScreen as default } from "@/features/products/ProductScreen";
