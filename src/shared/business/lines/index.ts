export { FreeLineSheet } from "./LineSheet";
export { LineList } from "./LineList";
export { LineTotals } from "./LineTotals";
export {
  billSchema,
  linesSchema,
  linesFromDocument,
  withProduct,
  type ChangeLines,
  type Line,
} from "./model";
export type { PricedLine, PricedLines, LineSetting } from "./preview";
export { useLinesProblem } from "./useLineMessages";
export { usePricedLines } from "./usePricedLines";
