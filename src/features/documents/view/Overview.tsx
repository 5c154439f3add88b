import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isOverdue } from "@/ledger/documents/listed";
import { hasGoods } from "@/ledger/documents/model";
import { depositsOf } from "@/ledger/documents/outlook";
import { canBeRepeated } from "@/ledger/documents/repeats";
import type { DocumentView } from "@/ledger/documents/view";
import { contactLabel, dueDateLabel } from "@/shared/business/papers";
import { Amount, Detail, Pill, Row, Rows, Summary } from "@/shared/components";
import { useBook, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { referenceLabel, repeatText, statusPills } from "../labels";
import { showDocument } from "../routes";

/** Who it is for, where it stands and what it comes to. */
export function Overview({ view, onRepeat }: { view: DocumentView; onRepeat: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { baseCurrency } = useShop();
  const { contact, currency, dueDate, open, creditLeft, corrects, correctedBy } = view;
  const dueLabel = dueDateLabel(t, view.type);
  const deposit = depositsOf(view, "amount");
  const other = correctedBy ?? corrects;
  const figures = [
    {
      caption: t("common.total"),
      value: (
        <Amount variant="title" value={view.total} currency={currency} struck={view.state === "cancelled"} />
      ),
    },
  ];
  if (deposit > 0) {
    figures.push({
      caption: t("documents.paper.deposit"),
      value: <Amount variant="title" color="success" value={deposit} currency={currency} />,
    });
  }
  if (open + creditLeft > 0) {
    const color = isOverdue(view, today) ? "danger" : "text";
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
        onPress={contact ? () => router.navigate(`/contacts/${view.contactId}`) : undefined}
      />
      <View style={styles.body}>
        <Summary figures={figures} />
        <View style={styles.pills}>
          {statusPills(t, view, today).map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </View>
        <Detail
          label={t("common.date")}
          value={view.undated ? t("documents.editor.whenIssued") : format.date(view.issueDate)}
        />
        {!!dueLabel && !!dueDate && contact && <Detail label={dueLabel} value={format.date(dueDate)} />}
        {!!view.reference && <Detail label={referenceLabel(t, view)} value={view.reference} />}
        {!!view.rate && (
          <Detail
            label={t("stock.rate.label", { currency })}
            value={format.code(`${view.rate} ${baseCurrency}`)}
          />
        )}
        {view.hasOtherWarehouses === 1 && hasGoods(view) && (
          <Detail label={t("common.warehouse")} value={view.warehouseName} />
        )}
      </View>
      {other && (
        <Row
          icon="file-replace-outline"
          tone="neutral"
          title={format.code(other.number ?? "")}
          meta={t(correctedBy ? "documents.correct.theCopy" : "documents.correct.theOld")}
          onPress={() => showDocument(other.id)}
        />
      )}
      {view.repeat && canBeRepeated(view) && (
        <Row
          icon="repeat"
          title={t("documents.repeat.repeats")}
          meta={repeatText(view.repeat, { t, format })}
          onPress={onRepeat}
        />
      )}
    </Rows>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.lg },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
