import { DOCUMENTS_OF_CONTACT } from "./documentsOfContact";
import { MOVEMENTS_BY_SPAN } from "./movementsBySpan";
import { UNCOUNTED_SALES } from "./uncountedSales";

export const VERSION_2 = [MOVEMENTS_BY_SPAN, UNCOUNTED_SALES, DOCUMENTS_OF_CONTACT].join("\n");
