export { RemindScreen as default } from "@/features/reminders/RemindScreen";
