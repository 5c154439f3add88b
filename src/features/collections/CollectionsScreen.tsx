import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SIDES } from "@/ledger/contacts/model";
import { agingTotals, overdueOf } from "@/ledger/debts/aging";
import { debtors, type DebtFilter } from "@/ledger/debts/debtors";
import { heldDeposits } from "@/ledger/debts/deposits";
import { Button, EmptyState, PagedList, QueryView, Screen, Segmented } from "@/shared/components";
import { useLedgerPages, useLedgerQuery } from "@/shared/data";
import { useRouteSide } from "@/shared/business/debts";
import { AgingCard } from "./components/AgingCard";
import { DebtorRow } from "./components/DebtorRow";

export function CollectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const side = useRouteSide();
  const [chosen, setChosen] = useState<DebtFilter | null>(null);
  const totals = useLedgerQuery(agingTotals, side, { keepPrevious: false });
  const deposits = useLedgerQuery(heldDeposits, side, { keepPrevious: false }).data ?? [];
  const agings = totals.data ?? [];
  const usual = agings.some((aging) => overdueOf(aging) > 0) ? "overdue" : "all";
  const bucket = chosen ?? usual;
  const owing = useLedgerPages(debtors, { side, bucket }, { enabled: agings.length > 0 });
  const canChase = side === "sale" && !!owing.data?.length && usual === "overdue" && bucket !== "notDue";
  const round = bucket === "all" ? "overdue" : bucket;

  return (
    <Screen
      title={t("shell.more.collections")}
      icon="hand-coin-outline"
      scroll={false}
      toolbar={
        <Segmented
          label={t("shell.more.collections")}
          options={SIDES.map((value) => ({ value, label: t(`collections.owed.${value}`) }))}
          value={side}
          onChange={(value) => {
            setChosen(null);
            router.setParams({ side: value });
          }}
        />
      }
      footer={
        canChase && (
          <Button
            icon="send-outline"
            label={t(round === "overdue" ? "collections.chaseAll" : "collections.chaseBucket")}
            onPress={() => router.navigate(`/chase?bucket=${round}`)}
          />
        )
      }
    >
      <QueryView query={totals}>
        {() =>
          agings.length === 0 ? (
            <EmptyState
              icon="check-circle-outline"
              tone="success"
              title={t(`collections.nothingOpen.${side}`)}
              message={t("collections.nothingOpenHint")}
              action={{
                label: t(`contacts.sides.${side}`),
                onPress: () => router.dismissTo(`/contacts?side=${side}`),
              }}
            />
          ) : (
            <PagedList
              query={owing}
              keyOf={({ contactId }) => contactId}
              renderRow={(debtor) => (
                <DebtorRow
                  debtor={debtor}
                  side={side}
                  held={deposits.find(({ contactId }) => contactId === debtor.contactId)?.held ?? 0}
                />
              )}
              header={
                <AgingCard
                  agings={agings}
                  deposits={deposits}
                  chosen={bucket}
                  onChoose={(next) => setChosen(next === bucket ? null : next)}
                />
              }
              empty={
                <EmptyState icon="check-circle-outline" tone="success" title={t("collections.emptyBucket")} />
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
