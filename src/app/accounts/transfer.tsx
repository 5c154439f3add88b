export { TransferScreen as default } from "@/features/accounts/TransferScreen";
