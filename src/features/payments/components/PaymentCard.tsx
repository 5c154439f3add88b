import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PaymentDetails } from "@/ledger/payments/details";
import { Amount, Banner, Card, Detail, Divider, IconTile, Text } from "@/shared/components";
import { categoryName } from "@/shared/format/categoryName";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";

export function PaymentCard({ details: { payment, otherHalf } }: { details: PaymentDetails }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { direction, kind, category, note } = payment;
  const voided = payment.voided === 1;
  // A transfer reads the same from either half.
  const [sent, received] = otherHalf && direction === "in" ? [otherHalf, payment] : [payment, otherHalf];
  const icon = received ? "swap-horizontal" : direction === "in" ? "arrow-down" : "arrow-up";
  const caption = received
    ? t("payments.transfer")
    : t(kind === "difference" ? "payments.difference" : `accounts.money.${direction}`);
  return (
    <Card>
      <View style={styles.top}>
        <IconTile
          icon={icon}
          size={48}
          tone={voided || direction === "out" || received ? "neutral" : "success"}
        />
        <Text variant="label" color="secondary" align="center">
          {caption}
        </Text>
        <Amount variant="display" value={sent.amount} currency={sent.currency} struck={voided} />
      </View>
      {voided && <Banner kind="warning" message={t("payments.voidedNote")} />}
      <Divider />
      <Detail label={t("common.date")} value={format.date(payment.date)} />
      <Detail label={t(received ? "stock.transfer.from" : "common.account")} value={sent.accountName} />
      {received && <Detail label={t("stock.transfer.to")} value={received.accountName} />}
      {received && received.currency !== sent.currency && (
        <Detail
          label={t("accounts.transfer.received")}
          value={<Amount value={received.amount} currency={received.currency} />}
        />
      )}
      {category !== null && <Detail label={t("common.category")} value={categoryName(t, category)} />}
      {payment.vat > 0 && (
        <Detail
          label={t("accounts.form.vatIncluded")}
          value={<Amount value={payment.vat} currency={payment.currency} />}
        />
      )}
      {note !== null && <Detail label={t("common.note")} value={note} />}
    </Card>
  );
}

const styles = StyleSheet.create({ top: { alignItems: "center", gap: space.xs } });
