import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { billWithReference } from "@/ledger/documents/reference";
import { Banner } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

interface ReferenceWarningProps {
  contactId: number | null | undefined;
  /** The supplier's own number, as it is typed. */
  reference: string;
  /** The bill that is being changed. */
  exceptId?: number;
}

/** Says so when a supplier's bill seems to be in the books already. */
export function ReferenceWarning({
  contactId,
  reference,
  exceptId,
}: ReferenceWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: bill } = useLedgerQuery(
    billWithReference,
    { contactId: contactId ?? 0, reference, exceptId },
    { enabled: !!contactId && reference.trim() !== "" },
  );
  if (!bill) return null;
  const values = { number: format.code(bill.number), date: format.date(bill.issueDate) };
  return <Banner kind="warning" message={t("documents.sameReference", values)} />;
}
