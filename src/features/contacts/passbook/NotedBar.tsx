import { useIsFocused } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { cancelDocument } from "@/ledger/documents/cancel";
import { voidPayment } from "@/ledger/payments/operations";
import { Button, Icon, Text } from "@/shared/components";
import { useAnnouncement } from "@/shared/components/useAnnouncement";
import { useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { deedOf, type Noted } from "./noted";
import { useSendNoted } from "./useSendNoted";

interface NotedBarProps {
  contact: ContactProfile;
  noted: Noted;
  onEnd: () => void;
}

/** Stays after a save, unlike a toast, so the entry can still be sent when the customer has been served. */
export function NotedBar({ contact, noted, onEnd }: NotedBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { deed, side, id } = noted;
  const cancel = useLedgerOperation(cancelDocument);
  const withdraw = useLedgerOperation(voidPayment);
  const send = useSendNoted(contact, noted);
  const message = t(`contacts.passbook.saved.${deedOf(side, "gave") === deed ? "gave" : "got"}`, {
    amount: format.money(noted.amount, contact.currency),
  });
  useAnnouncement(message);

  // On another screen the entry can be cancelled or corrected, and then must not be sent.
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) onEnd();
  }, [focused, onEnd]);

  return (
    <View role="status" style={styles.bar}>
      <Icon name="check-circle" color="success" />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      <Button
        compact
        variant="plain"
        label={t("common.undo")}
        onPress={() => (deed === "credit" ? cancel.attempt({ id }, onEnd) : withdraw.attempt(id, onEnd))}
      />
      <Button compact variant="secondary" icon="send-outline" label={t("common.send")} onPress={send} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
  },
  message: { flexGrow: 1, flexBasis: 80 },
});
