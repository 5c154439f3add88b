export type { Column, Fact, Item, Party, Picture, PrintedPage, Table } from "./model";
export { useSharing } from "./useSharing";
export { ROLL_WIDTHS, type RollWidth } from "./model";
