export { FreeLineSheet } from "./LineSheet";
export { LineList } from "./LineList";
export { LineTotals } from "./LineTotals";
export { linesSchema, linesFromDocument, withProduct, type ChangeLines, type Line } from "./model";
export type { PricedLine, PricedLines, Pricing } from "./pricing";
export { useLinesProblem } from "./useLineMessages";
export { usePricedLines } from "./usePricedLines";
