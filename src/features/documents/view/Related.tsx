import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ListedDocument } from "@/ledger/documents/listed";
import { Amount, Row, Rows, Section } from "@/shared/components";
import { useBook } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { statusPills, TYPE_ICONS } from "../labels";
import { showDocument } from "../routes";

/** An order's parts, or an invoice's returns. */
export function Related({
  title,
  documents,
}: {
  title: string;
  documents: readonly ListedDocument[];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  if (documents.length === 0) return null;
  return (
    <Section title={title}>
      <Rows>
        {documents.map((document) => (
          <Row
            key={document.id}
            icon={TYPE_ICONS[document.type]}
            title={format.code(document.number ?? "")}
            meta={format.date(document.issueDate)}
            pill={document.standing !== "posted" && statusPills(t, document, today)}
            value={
              <Amount
                value={document.total}
                currency={document.currency}
                struck={document.state === "cancelled"}
              />
            }
            onPress={() => showDocument(document.id)}
          />
        ))}
      </Rows>
    </Section>
  );
}
