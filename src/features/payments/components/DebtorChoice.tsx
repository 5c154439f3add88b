import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { typeOf, type Side } from "@/ledger/contacts/model";
import { debtors } from "@/ledger/debts/debtors";
import { Amount, Button, EmptyState, PagedList, Row, Screen, SearchBar } from "@/shared/components";
import { useLedgerPages } from "@/shared/data";
import { Avatar, duePill } from "@/shared/business/debts";
import { ContactSheet } from "@/shared/business/pickers";

/** Those who owe, largest first, and a way to anyone else. */
export function DebtorChoice({
  side,
  onPick,
}: {
  side: Side;
  onPick: (contactId: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [picking, setPicking] = useState(false);
  const owing = useLedgerPages(debtors, { side, bucket: "all", text });
  return (
    <Screen
      title={t(`payments.settleTitle.${side}`)}
      icon="hand-coin-outline"
      scroll={false}
      toolbar={<SearchBar value={text} onChangeText={setText} label={t("contacts.searchHint")} />}
      footer={
        <Button variant="secondary" label={t("payments.someoneElse")} onPress={() => setPicking(true)} />
      }
    >
      <PagedList
        query={owing}
        keyOf={({ contactId }) => contactId}
        renderRow={({ contactId, name, balance, currency, daysLate }) => (
          <Row
            leading={<Avatar name={name} />}
            title={name}
            valuePill={duePill(t, daysLate)}
            value={<Amount value={balance} currency={currency} />}
            onPress={() => onPick(contactId)}
          />
        )}
        empty={
          <EmptyState
            icon={text ? "magnify" : "check-circle-outline"}
            title={t(text ? "common.noMatches" : `collections.nothingOpen.${side}`)}
            message={t("payments.depositHint")}
          />
        }
      />
      <ContactSheet
        visible={picking}
        onClose={() => setPicking(false)}
        title={t(`common.${typeOf(side)}`)}
        side={side}
        onPick={({ id }) => onPick(id)}
      />
    </Screen>
  );
}
