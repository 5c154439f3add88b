export type { Column, Fact, Party, PrintedPage, Table } from "./model";
export { useSharing } from "./useSharing";
