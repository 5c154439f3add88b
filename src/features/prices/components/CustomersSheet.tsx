import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { updateContact } from "@/ledger/contacts/operations";
import { findContacts, type FoundContact } from "@/ledger/contacts/search";
import type { ListDetail } from "@/ledger/prices/queries";
import { SearchSheet } from "@/shared/business/pickers/SearchSheet";
import { Button, CheckboxRow, EmptyState, PagedList, SearchBar } from "@/shared/components";
import { useLedgerOperation, useLedgerPages } from "@/shared/data";

/** Gives a group's list to customers, or takes it away, one tap each. Those who had it when it opened come first. */
export function CustomersSheet({ list, onClose }: { list: ListDetail; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [members] = useState(list.customers);
  const found = useLedgerPages(findContacts, { text, side: "sale" });
  const update = useLedgerOperation(updateContact, { repeatable: true });
  const onList = new Set(list.customers.map(({ id }) => id));
  const first = text.trim() ? [] : members;
  const shownFirst = new Set(first.map(({ id }) => id));
  const others = found.data?.filter(({ id, currency }) => currency === list.currency && !shownFirst.has(id));

  return (
    <SearchSheet
      title={t("prices.lists.whoHasIt")}
      onClose={onClose}
      search={<SearchBar value={text} onChangeText={setText} />}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <PagedList<Pick<FoundContact, "id" | "name"> & Partial<FoundContact>>
        query={{ ...found, data: others && [...first, ...others] }}
        keyOf={({ id }) => id}
        renderRow={({ id, name, priceListId }) => (
          <CheckboxRow
            title={name}
            meta={priceListId && priceListId !== list.id ? t("prices.lists.hasAnother") : null}
            checked={onList.has(id)}
            onChange={(checked) => update.attempt({ id, priceListId: checked ? list.id : null })}
          />
        )}
        empty={
          <EmptyState
            icon="magnify"
            title={t(text.trim() ? "common.noMatches" : "prices.lists.nobodyIn", { currency: list.currency })}
          />
        }
      />
    </SearchSheet>
  );
}
