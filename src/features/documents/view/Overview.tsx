import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isOverdue } from "@/ledger/documents/listed";
import { canBeRevised } from "@/ledger/documents/operations";
import type { DocumentView } from "@/ledger/documents/view";
import { contactLabel, dueDateLabel } from "@/shared/business/papers";
import { Amount, Detail, Pill, Row, Rows, Summary } from "@/shared/components";
import { useBook } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useWarehouseChoice } from "@/shared/business/pickers";
import { space } from "@/shared/theme";
import { statusPills } from "../labels";

/** Who it is for, where it stands and what it comes to. */
export function Overview({ view }: { view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { warehouses } = useWarehouseChoice(null);
  const { contact, currency, dueDate, open, creditLeft } = view;
  const dueLabel = dueDateLabel(t, view.type);
  // Until there is an invoice for it to settle, a deposit shows only as the contact's credit.
  const deposit = contact && canBeRevised(view) ? -contact.balance : 0;
  const figures = [
    {
      caption: t("common.total"),
      value: (
        <Amount variant="title" value={view.total} currency={currency} struck={view.state === "cancelled"} />
      ),
    },
  ];
  if (open + creditLeft > 0) {
    const color = isOverdue(view, today) ? "danger" : "accent";
    figures.push({
      caption: t(open > 0 ? "documents.stillDue" : "documents.view.creditLeft"),
      value: <Amount variant="title" color={color} value={open + creditLeft} currency={currency} />,
    });
  }

  return (
    <Rows testID="overview">
      <Row
        icon={contact ? "account-outline" : "storefront-outline"}
        title={contact?.name ?? t("documents.walkIn")}
        meta={contactLabel(t, view)}
        pill={
          deposit > 0 && {
            label: t("payments.holdsCredit", { amount: format.money(deposit, currency) }),
            tone: "success",
          }
        }
        onPress={contact ? () => router.navigate(`/contacts/${view.contactId}`) : undefined}
      />
      <View style={styles.body}>
        <Summary figures={figures} />
        <View style={styles.pills}>
          {statusPills(t, view, today).map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </View>
        <Detail label={t("common.date")} value={format.date(view.issueDate)} />
        {!!dueLabel && !!dueDate && contact && <Detail label={dueLabel} value={format.date(dueDate)} />}
        {!!view.reference && <Detail label={t("documents.reference")} value={view.reference} />}
        {warehouses.some(({ id }) => id !== view.warehouseId) && (
          <Detail label={t("common.warehouse")} value={view.warehouseName} />
        )}
      </View>
    </Rows>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.lg },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
