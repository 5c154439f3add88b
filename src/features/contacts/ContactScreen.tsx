import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sideShown } from "@/ledger/contacts/model";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { contactHistory, type HistoryLine } from "@/ledger/debts/history";
import { dialler } from "@/services/phone";
import { HistoryEntryRow, useContactRoute } from "@/shared/business/debts";
import { FollowUpSection } from "@/shared/business/reminders";
import { Banner, Chips, EmptyState, LoadingScreen, Screen, toast } from "@/shared/components";
import { useLedgerPages } from "@/shared/data";
import type { Pages } from "@/shared/data/useLedgerQuery";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { BalanceCard } from "./components/BalanceCard";
import { BalanceChart } from "./components/BalanceChart";
import { ContactDetails } from "./components/ContactDetails";
import { FirstRows } from "./components/FirstRows";
import { QuickActions } from "./components/QuickActions";
import { UnpaidBills } from "./components/UnpaidBills";
import { useContactMenu } from "./hooks/useContactMenu";
import { useEntryMenu } from "./hooks/useEntryMenu";
import { GaveAndGot } from "./passbook/GaveAndGot";

const PARTS = ["entries", "unpaid", "reminders", "chart", "details"] as const;
type Part = (typeof PARTS)[number];

export const ContactScreen = (): ReactElement => <LoadedPassbook firstPart="entries" />;
export const UnpaidBillsScreen = (): ReactElement => <LoadedPassbook firstPart="unpaid" />;

function LoadedPassbook({ firstPart }: { firstPart: Part }): ReactElement {
  const { t } = useTranslation();
  const of = useContactRoute();
  const history = useLedgerPages(contactHistory, of);
  const contact = history.firstPage?.contact;
  if (contact?.id !== of.contactId) return <LoadingScreen title={t("common.contact")} query={history} />;
  return <Passbook key={contact.id} contact={contact} history={history} firstPart={firstPart} />;
}

interface PassbookProps {
  contact: ContactProfile;
  history: Pages<HistoryLine>;
  firstPart: Part;
}

/** The entries come with the contact. Each other part is read when it is chosen. */
function Passbook({ contact, history, firstPart }: PassbookProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, phone } = contact;
  const side = sideShown(contact.type, useContactRoute().side);
  const of = { contactId: id, side };
  const parts = PARTS.filter((each) => each !== "reminders" || side === "sale");
  const [chosen, choose] = useState(firstPart);
  const part = parts.includes(chosen) ? chosen : "entries";
  const entryMenu = useEntryMenu();
  const contactMenu = useContactMenu(contact, side);
  const { openCount } = contact.standings[side];

  const call = (number: string): void =>
    void dialler.call(number).catch(() => toast(t("contacts.callFailed"), { tone: "error" }));
  const labelOf = (each: Part): string =>
    each === "unpaid" && openCount > 0
      ? t("contacts.unpaidCount", { number: format.count(openCount) })
      : t(`contacts.parts.${each}`);

  function shownPart(): ReactElement {
    switch (part) {
      case "entries":
        return (
          <FirstRows
            query={history}
            renderRow={(line) => <HistoryEntryRow line={line} onActions={entryMenu.open} />}
            empty={
              <EmptyState
                icon="book-open-outline"
                title={t("accounts.noPayments")}
                message={t(`contacts.passbook.emptyHint.${side}`)}
                action={{
                  label: t("contacts.opening.add"),
                  onPress: () => router.navigate(`/contacts/${id}/opening?side=${side}`),
                }}
              />
            }
          />
        );
      case "unpaid":
        return <UnpaidBills of={of} onActions={entryMenu.open} />;
      case "reminders":
        return <FollowUpSection contact={contact} />;
      case "chart":
        return <BalanceChart of={of} currency={contact.currency} />;
      case "details":
        return <ContactDetails contact={contact} />;
    }
  }

  return (
    <Screen
      title={name}
      subtitle={phone ? format.code(phone) : undefined}
      actions={[
        ...(phone
          ? [{ icon: "phone-outline", label: t("contacts.call"), onPress: () => call(phone) } as const]
          : []),
        { icon: "dots-vertical", label: t("common.moreActions"), onPress: contactMenu.open },
      ]}
      footer={<GaveAndGot key={side} contact={contact} side={side} onSaved={() => choose("entries")} />}
    >
      {contact.archived === 1 && <Banner message={t("contacts.archivedNote")} />}
      <BalanceCard contact={contact} side={side} />
      <QuickActions contact={contact} side={side} />
      <View style={styles.parts}>
        <Chips
          label={t("contacts.show")}
          options={parts.map((value) => ({ value, label: labelOf(value) }))}
          value={part}
          onChange={choose}
        />
        {shownPart()}
      </View>
      {contactMenu.sheet}
      {entryMenu.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.xs, marginTop: -space.sm } });
