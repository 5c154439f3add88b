export { ChaseScreen as default } from "@/features/reminders/ChaseScreen";
