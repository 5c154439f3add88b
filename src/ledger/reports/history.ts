/** Issued invoices and returns with their lines, for `documents d` and `document_lines l`. Add conditions with AND. */
export const COUNTED_LINES = `documents d CROSS JOIN document_lines l ON l.document_id = d.id
  WHERE d.type IN ('invoice', 'return') AND d.state = 'issued'`;

/** An invoice counts up and a return down. */
export const SIGN = "iif(d.type = 'invoice', 1, -1)";
