export { contactLabel, dueDateLabel, inUnitOf, kindName, lineAmount, lineTerms, type Voice } from "./names";
export { ReferenceWarning } from "./ReferenceWarning";
export { usePapers, type Papers } from "./usePapers";
export { LimitWarning, StockWarning } from "./Warnings";
