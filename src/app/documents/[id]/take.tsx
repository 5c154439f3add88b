export { TakeScreen as default } from "@/features/documents/take/TakeScreen";
