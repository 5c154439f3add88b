import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { recentPriceChanges, undoPriceChanges } from "@/ledger/prices/change";
import { Button, confirm, Row, Rows, Section, toast } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

/** The latest changes of many prices, each with its Undo. */
export function PastChanges(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: changes = [] } = useLedgerQuery(recentPriceChanges);
  const undo = useLedgerOperation(undoPriceChanges);
  const [showsAll, setShowsAll] = useState(false);
  if (changes.length === 0) return null;

  async function ask(id: number, count: number): Promise<void> {
    if (await confirm({ title: t("prices.undo.question", { count }), confirmLabel: t("common.undo") }))
      undo.attempt(id, (kept) =>
        toast(kept > 0 ? t("prices.undo.doneBut", { count: kept }) : t("prices.undo.done")),
      );
  }

  return (
    <Section
      title={t("prices.undo.title")}
      action={
        changes.length > 1 && !showsAll
          ? { label: t("common.all"), onPress: () => setShowsAll(true) }
          : undefined
      }
    >
      <Rows testID="past-changes">
        {(showsAll ? changes : changes.slice(0, 1)).map(({ id, date, rule, priceCount }) => (
          <Row
            key={id}
            title={
              rule
                ? t(`prices.undo.by.${rule.by}`, { percent: format.percent(rule.percent) })
                : t("prices.undo.by.delivery")
            }
            meta={[format.date(date), t("prices.count", { count: priceCount })].join(" · ")}
            action={
              <Button
                compact
                variant="plain"
                label={t("common.undo")}
                onPress={() => void ask(id, priceCount)}
              />
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
