export { AccountFormScreen as default } from "@/features/accounts/AccountFormScreen";
