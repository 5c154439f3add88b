export { RepairScreen as default } from "@/features/backup/RepairScreen";
