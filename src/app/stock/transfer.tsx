export { TransferScreen as default } from "@/features/stock/TransferScreen";
