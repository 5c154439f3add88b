import { DOCUMENT_STAGE } from "../version1/documents";

export const IS_RARER_KIND = "(type <> 'invoice' OR direction <> 'sale')";

/** They find a contact's documents of one kind or stage. Neither holds a plain sales invoice, as most documents are. */
export const DOCUMENTS_OF_CONTACT = `
CREATE INDEX rarer_by_contact ON documents (contact_id, direction, type, issue_date) WHERE ${IS_RARER_KIND};

DROP INDEX staged_by_contact;
CREATE INDEX staged_by_contact ON documents (contact_id, direction, type, ${DOCUMENT_STAGE}, issue_date)
  WHERE contact_id IS NOT NULL AND ${DOCUMENT_STAGE} IS NOT NULL;
`;
