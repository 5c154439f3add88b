export { RepeatsScreen as default } from "@/features/documents/repeats/RepeatsScreen";
