import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { overCreditLimit } from "@/ledger/contacts/creditLimit";
import type { Side } from "@/ledger/contacts/model";
import type { ContactProfile } from "@/ledger/contacts/profile";
import type { IsoDate } from "@/ledger/dates/calendar";
import { recordOnCredit } from "@/ledger/debts/onCredit";
import type { Money } from "@/ledger/money/units";
import { settlingDirection } from "@/ledger/payments/model";
import { recordPayment } from "@/ledger/payments/operations";
import { refuse } from "@/ledger/refusal";
import { LONGEST_NAME } from "@/ledger/text/fields";
import { askIfExpense } from "@/shared/business/payments/askIfExpense";
import { AccountPicker, useAccountChoice } from "@/shared/business/pickers";
import { Chip, Inline, Input, toast } from "@/shared/components";
import { useBook, useLedgerOperation, useShop } from "@/shared/data";
import { DateInput } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { AmountSheet } from "@/shared/keypad";
import type { Deed, Noted } from "./noted";

interface SheetProps {
  contact: ContactProfile;
  side: Side;
  onSaved: (noted: Noted) => void;
  onClose: () => void;
}

export function CreditSheet(props: SheetProps): ReactElement {
  const { contact, side } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { defaultVat } = useShop();
  const usualRate = contact.noVat ? 0 : defaultVat;
  const [vatRate, setVatRate] = useState(usualRate);
  const record = useLedgerOperation(recordOnCredit);

  async function save({ note, ...typed }: Typed): Promise<number> {
    const description = note ?? t(`contacts.passbook.goods.${side}`);
    return (await record.run({ ...typed, contactId: contact.id, side, vatRate, description })).id;
  }

  return (
    <DeedSheet {...props} deed="credit" save={save}>
      {usualRate > 0 && (
        <View style={styles.besideField}>
          <Chip
            kind="checkbox"
            label={t("contacts.passbook.withVat", { rate: format.percent(usualRate) })}
            selected={vatRate > 0}
            onPress={() => setVatRate(vatRate > 0 ? 0 : usualRate)}
          />
        </View>
      )}
    </DeedSheet>
  );
}

export function PaymentSheet(props: SheetProps): ReactElement {
  const { contact, side } = props;
  const [chosenId, setChosenId] = useState<number | null>(null);
  const { account } = useAccountChoice(chosenId, contact.currency);
  const record = useLedgerOperation(recordPayment);

  async function save(typed: Typed): Promise<number | null> {
    const accountId = account?.id ?? refuse("accountRequired");
    const payment = await askIfExpense(
      { ...typed, contactId: contact.id, side, direction: settlingDirection(side), accountId },
      { name: contact.name, payable: contact.standings.purchase.unpaid },
    );
    const id = await record.run(payment);
    return payment.contactId ? id : null;
  }

  return (
    <DeedSheet {...props} deed="payment" save={save}>
      <AccountPicker currency={contact.currency} value={chosenId} onChange={({ id }) => setChosenId(id)} />
    </DeedSheet>
  );
}

interface Typed {
  amount: Money;
  date: IsoDate;
  note: string | null;
}

interface DeedSheetProps extends SheetProps {
  deed: Deed;
  /** Gives the id of what it saved, or null for an expense, which is in no passbook. */
  save: (typed: Typed) => Promise<number | null>;
  /** Beside the date. */
  children: ReactNode;
}

function DeedSheet({ contact, side, deed, save, onSaved, onClose, children }: DeedSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const [typedNote, setTypedNote] = useState("");
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const date = chosenDate ?? today;
  const { currency, creditLimit } = contact;
  // A save reloads the contact before the sheet has closed.
  const [{ balance, held }] = useState(contact.standings[side]);
  const isCredit = deed === "credit";
  const noteLabel = t(isCredit ? "contacts.passbook.whatWasTaken" : "contacts.passbook.note");

  function outlook(typed: Money | null): string {
    const amount = Math.max(0, typed ?? 0);
    const owed = balance + held + (isCredit ? amount : -amount);
    const over =
      isCredit && side === "sale"
        ? overCreditLimit({ creditLimit, receivable: balance, heldOnSale: held }, amount)
        : 0;
    if (over > 0) return t("contacts.overLimit", { amount: format.money(over, currency) });
    return t("form.labelled", {
      label: t(owed < 0 ? "payments.creditAfter" : "contacts.passbook.owedAfter"),
      value: format.money(Math.abs(owed), currency),
    });
  }

  async function onSave(amount: Money): Promise<void> {
    const note = typedNote.trim() || null;
    const id = await save({ amount, date, note });
    if (id === null) return toast(t("contacts.passbook.savedAsExpense"));
    onSaved({ deed, side, id, amount, date, goods: isCredit ? note : null });
  }

  return (
    <AmountSheet
      title={t(`contacts.passbook.titles.${side}.${deed}`, { name: contact.name })}
      currency={currency}
      hint={outlook}
      onSave={onSave}
      onClose={onClose}
    >
      <Input
        aria-label={noteLabel}
        placeholder={noteLabel}
        maxLength={LONGEST_NAME}
        value={typedNote}
        onChangeText={setTypedNote}
      />
      <Inline>
        <DateInput label={t("common.date")} value={date} max={today} onChange={setChosenDate} />
        {children}
      </Inline>
    </AmountSheet>
  );
}

const styles = StyleSheet.create({ besideField: { flexGrow: 1, justifyContent: "flex-end" } });
