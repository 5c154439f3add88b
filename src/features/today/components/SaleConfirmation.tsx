import { router, useFocusEffect } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { usePapers } from "@/shared/business/papers";
import { ActionSheet, Icon, IconButton, Text, Touchable } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { ROLL_WIDTHS } from "@/shared/print";
import { makeStyles, radius, shadow, space } from "@/shared/theme";
import { setLastSale, type SavedSale } from "@/store/lastSale";

const forget = (): void => setLastSale(null);
const forgetOnLeaving = (): (() => void) => forget;

/** Stays until the owner moves on, since the change may still have to be counted out. */
export function SaleConfirmation({ sale }: { sale: SavedSale }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { id, number, total, currency, change, paidInto, customerName: name, fromCredit, owed } = sale;
  const [receipt, setReceipt] = useState<"open" | "closed">();
  const money = (amount: number): string => format.money(amount, currency);
  const title = t("today.saleSaved", { amount: money(total) });
  const payment = [
    ...paidInto.map(({ amount, ...account }) =>
      amount === total
        ? t("sale.saved.into", account)
        : t("sale.saved.partInto", { ...account, amount: money(amount) }),
    ),
    fromCredit > 0 && t("sale.saved.fromCredit", { name, amount: money(fromCredit) }),
    owed > 0 && t("today.onCredit", { name, amount: money(owed) }),
  ];
  useFocusEffect(forgetOnLeaving);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View role="status" style={styles.card}>
      <Touchable style={styles.main} onPress={() => router.navigate(`/documents/${id}`)}>
        <View style={styles.heading}>
          <Icon name="check-circle" size={18} color="success" />
          <Text variant="row" style={styles.title}>
            {title}
          </Text>
        </View>
        {change > 0 && (
          <Text variant="figure" color="success">
            {t("sale.changeOf", { amount: money(change) })}
          </Text>
        )}
        <Text variant="meta" color="secondary" numberOfLines={3}>
          {payment.filter(Boolean).join(" · ")}
        </Text>
        <Text variant="label" color="accent">
          {t("documents.cancel.open", { number: format.code(number) })}
        </Text>
      </Touchable>
      <Touchable style={styles.receipt} onPress={() => setReceipt("open")}>
        <Icon name="receipt-text-outline" color="accent" />
        <Text variant="caption" color="accent" align="center">
          {t("payments.receipt.in")}
        </Text>
      </Touchable>
      <IconButton icon="close" label={t("shell.dismiss")} onPress={forget} />
      {receipt && <ReceiptSheet id={id} visible={receipt === "open"} onClose={() => setReceipt("closed")} />}
    </View>
  );
}

/** It stays mounted once it has closed, since the receipt is made after that. */
function ReceiptSheet({ id, ...sheet }: { id: number; visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const papers = usePapers();
  return (
    <ActionSheet
      {...sheet}
      title={t("payments.receipt.in")}
      actions={[
        { label: t("sale.receipt.text"), icon: "message-text-outline", onPress: () => papers.shareText(id) },
        ...ROLL_WIDTHS.map((width) => ({
          label: t("sale.receipt.print", { width }),
          icon: "printer-outline" as const,
          onPress: () => papers.print(id, width),
        })),
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.success,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  main: { flex: 1, gap: 2, paddingStart: space.md, paddingVertical: 10 },
  heading: { flexDirection: "row", alignItems: "center", gap: space.xs },
  title: { flex: 1 },
  receipt: { maxWidth: 92, alignItems: "center", justifyContent: "center", marginStart: space.xs },
}));
