export { contactLabel, dueDateLabel, inUnitOf, kindName, lineAmount, lineTerms } from "./names";
export { ReferenceWarning } from "./ReferenceWarning";
export { usePapers } from "./usePapers";
