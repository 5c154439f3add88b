import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openDebts } from "@/ledger/debts/open";
import { EmptyState, PagedList, Screen } from "@/shared/components";
import { useLedgerPages } from "@/shared/data";
import { useContactRoute } from "@/shared/business/debts";
import { OpenItemRow } from "./components/OpenItems";
import { WithContact } from "./components/WithContact";
import { useEntryMenu } from "./hooks/useEntryMenu";

export function OpenItemsScreen(): ReactElement {
  const { t } = useTranslation();
  const debts = useLedgerPages(openDebts, useContactRoute());
  const entryMenu = useEntryMenu();
  return (
    <WithContact title={t("contacts.openItems")}>
      {({ name }) => (
        <Screen title={t("contacts.openItems")} subtitle={name} scroll={false}>
          <PagedList
            query={debts}
            keyOf={({ id }) => id}
            renderRow={(debt) => <OpenItemRow debt={debt} onActions={entryMenu.open} />}
            empty={
              <EmptyState icon="check-circle-outline" tone="success" title={t("contacts.noOpenItems")} />
            }
          />
          {entryMenu.sheet}
        </Screen>
      )}
    </WithContact>
  );
}
