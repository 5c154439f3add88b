import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ListedDocument } from "@/ledger/documents/listed";
import {
  repeatingInvoices,
  takeTurns,
  unsentRepeats,
  type RunningRepeat,
  type Turn,
} from "@/ledger/documents/repeats";
import { TurnRow, TurnsWarning, useIssuingTurns } from "@/shared/business/repeats";
import { ActionSheet, Amount, Button, EmptyState, PagedList, Row, Screen, toast } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { repeatText } from "../labels";
import { DocumentRow } from "../list/DocumentRow";

type Listed = Turn | ListedDocument | RunningRepeat;

const isTurn = (row: Listed): row is Turn => "date" in row;
const isInvoice = (row: Listed): row is ListedDocument => "issueDate" in row;

/** The invoices whose day has come, those that wait to be sent, and then every series that runs. */
export function RepeatsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useLedgerQuery(repeatingInvoices);
  const { data: unsent = [] } = useLedgerQuery(unsentRepeats);
  const { issue, busy } = useIssuingTurns();
  const taking = useLedgerOperation(takeTurns);
  const [chosen, setChosen] = useState<Turn | null>(null);
  const { ready = [], repeats = [] } = read.data ?? {};
  const count = ready.length;
  const open = (id: number): void => router.navigate(`/documents/${id}`);

  return (
    <Screen
      title={t("documents.repeat.title")}
      icon="repeat"
      scroll={false}
      footer={
        count > 0 && (
          <>
            <TurnsWarning turns={ready} />
            <Button label={t("documents.repeat.issue", { count })} busy={busy} onPress={() => issue(ready)} />
          </>
        )
      }
    >
      <PagedList<Listed>
        query={{ ...read, data: read.data && [...ready, ...unsent, ...repeats] }}
        keyOf={(row) => (isTurn(row) ? `${row.repeatId} ${row.date}` : `${isInvoice(row)} ${row.id}`)}
        headingOf={(row) =>
          isTurn(row)
            ? t("documents.repeat.ready", { count })
            : t(isInvoice(row) ? "documents.statuses.unsent" : "documents.repeat.running")
        }
        renderRow={(row) =>
          isTurn(row) ? (
            <TurnRow turn={row} onPress={() => setChosen(row)} />
          ) : isInvoice(row) ? (
            <DocumentRow document={row} />
          ) : (
            <Row
              icon="calendar-sync-outline"
              tone="neutral"
              title={row.contactName}
              meta={repeatText(row, { t, format })}
              value={<Amount value={row.total} currency={row.currency} />}
              onPress={() => open(row.invoiceId)}
            />
          )
        }
        empty={
          <EmptyState
            icon="repeat"
            title={t("documents.repeat.emptyTitle")}
            message={t("documents.repeat.emptyMessage")}
          />
        }
      />
      {chosen && (
        <ActionSheet
          visible
          title={`${chosen.contactName} · ${format.date(chosen.date)}`}
          onClose={() => setChosen(null)}
          actions={[
            { icon: "check", label: t("documents.view.issue"), onPress: () => issue([chosen]) },
            {
              icon: "pencil-outline",
              label: t("documents.repeat.change"),
              hint: t("documents.repeat.changeHint"),
              onPress: () =>
                taking.attempt({ turns: [chosen], as: "draft" }, ([id]) =>
                  router.navigate(`/documents/${id}/edit`),
                ),
            },
            {
              icon: "receipt-text-outline",
              label: t("documents.repeat.openLast"),
              onPress: () => open(chosen.invoiceId),
            },
            {
              icon: "debug-step-over",
              label: t("documents.repeat.skip"),
              destructive: true,
              onPress: () =>
                taking.attempt({ turns: [chosen], as: "skipped" }, () =>
                  toast(t("documents.repeat.skipped")),
                ),
            },
          ]}
        />
      )}
    </Screen>
  );
}
