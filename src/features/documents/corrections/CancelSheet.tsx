import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { monthOf } from "@/ledger/dates/calendar";
import { countsSince } from "@/ledger/documents/countsSince";
import { cancellationOutlook, hasWriteOff } from "@/ledger/documents/outlook";
import type { DocumentView } from "@/ledger/documents/view";
import { Banner, Button, QueryView, Row, Rows, Sheet, Text } from "@/shared/components";
import { useBook, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { showDocument } from "../routes";
import { CancelReview, type Why } from "./CancelReview";

/** First what stands in the way, then why it is cancelled if a count has come since, then what will happen. */
export function CancelSheet({ view, onClose }: { view: DocumentView; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const counts = useLedgerQuery(countsSince, view.id);
  const [insists, setInsists] = useState(false);
  const [why, setWhy] = useState<Why | null>(null);
  const { waitsFor, returnIsBetter } = cancellationOutlook(view, today);
  const waiting = { number: format.code(waitsFor?.number ?? "") };

  const first = waitsFor
    ? {
        message: t("documents.cancel.waitsFor", waiting),
        label: t("documents.cancel.open", waiting),
        go: () => showDocument(waitsFor.id),
      }
    : hasWriteOff(view) && {
        message: t("refusals.writtenOff"),
        label: t("documents.cancel.openContact"),
        go: () => router.navigate(`/contacts/${view.contactId}`),
      };
  const asking =
    first ||
    (returnIsBetter &&
      !insists && {
        message: t("documents.cancel.earlierMonth", { month: format.month(monthOf(view.issueDate)) }),
        label: t("documents.cancel.returnInstead"),
        go: () => router.navigate(`/documents/${view.id}/return?all=1`),
      });

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t("documents.cancel.title", { number: format.code(view.number ?? "") })}
    >
      {asking ? (
        <>
          <Banner kind="warning" message={asking.message} />
          <Button
            label={asking.label}
            onPress={() => {
              onClose();
              asking.go();
            }}
          />
          {!first && (
            <Button variant="plain" label={t("documents.cancel.anyway")} onPress={() => setInsists(true)} />
          )}
        </>
      ) : (
        <QueryView query={counts}>
          {(since) =>
            since[0] && !why ? (
              <>
                <Text>
                  {t("documents.cancel.counted", { name: since[0].name, date: format.date(since[0].date) })}
                </Text>
                <Rows>
                  <Row
                    icon="eraser"
                    title={t("documents.cancel.mistake")}
                    meta={t("documents.cancel.mistakeHint")}
                    onPress={() => setWhy("mistake")}
                  />
                  <Row
                    icon="swap-horizontal"
                    title={t("documents.cancel.goesBack")}
                    meta={t("documents.cancel.goesBackHint")}
                    onPress={() => setWhy("goesBack")}
                  />
                </Rows>
              </>
            ) : (
              <CancelReview view={view} why={why} counts={since} onDone={onClose} />
            )
          }
        </QueryView>
      )}
    </Sheet>
  );
}
