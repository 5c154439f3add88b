import { router, type Href } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { NamedRecord } from "@/ledger/audit/names";
import type { Loss } from "@/ledger/backup/loss";
import { Banner, Row, Rows } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

const ROUTES: Record<NamedRecord["of"], (id: number) => Href> = {
  documents: (id) => `/documents/${id}`,
  payments: (id) => `/payments/${id}`,
  contacts: (id) => `/contacts/${id}`,
  products: (id) => `/products/${id}`,
  accounts: (id) => `/accounts/${id}`,
  stock_batches: (id) => `/stock/${id}`,
};

const SHOWN_AT_FIRST = 5;

interface RecordRowsProps {
  records: readonly NamedRecord[];
  /** They are of the books in use, so each opens its page. */
  linked?: boolean;
}

export function RecordRows({ records, linked }: RecordRowsProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [isWhole, setIsWhole] = useState(records.length <= SHOWN_AT_FIRST + 1);
  if (records.length === 0) return null;
  return (
    <Rows>
      {records.slice(0, isWhole ? undefined : SHOWN_AT_FIRST).map(({ of, id, name, date }) => {
        const kind = t(`safety.records.${of}`);
        return (
          <Row
            key={`${of} ${id}`}
            title={name === null ? kind : of === "documents" ? format.code(name) : name}
            meta={[name !== null && kind, date && format.date(date)].filter(Boolean).join(" · ")}
            onPress={linked ? () => router.navigate(ROUTES[of](id)) : undefined}
          />
        );
      })}
      {!isWhole && (
        <Row
          title={t("safety.records.all", { number: format.count(records.length) })}
          onPress={() => setIsWhole(true)}
        />
      )}
    </Rows>
  );
}

interface FindingsProps {
  loss: Loss | null;
  faults: readonly NamedRecord[];
  linked?: boolean;
  onDealtWith?: () => void;
}

/** What damage has cost a set of books, and which of their records the owner should look at. */
export function Findings({ loss, faults, linked, onDealtWith }: FindingsProps): ReactElement | null {
  const { t } = useTranslation();
  const all = [...faults, ...(loss?.records ?? [])];
  const records = all.filter(
    (one, at) => all.findIndex(({ of, id }) => of === one.of && id === one.id) === at,
  );
  const missing = (loss?.missing ?? []).map((kind) => `• ${t(`safety.loss.kinds.${kind}`)}`);
  if (missing.length + records.length === 0) return null;

  const title = missing.length > 0 ? "missing" : loss ? "mended" : "disagree";
  const advice = records.length > 0 ? [t(loss ? "safety.loss.check" : "safety.loss.keptAsTheyAre")] : [];
  return (
    <>
      <Banner
        kind="warning"
        title={t(`safety.loss.${title}`)}
        message={[...missing, ...advice].join("\n")}
        action={onDealtWith && { label: t("safety.loss.dealtWith"), onPress: onDealtWith }}
      />
      <RecordRows records={records} linked={linked} />
    </>
  );
}
