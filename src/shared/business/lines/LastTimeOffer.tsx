import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { netPrice } from "@/ledger/documents/pricing";
import { keepCustomerPrice } from "@/ledger/prices/ownPrices";
import { Button, Icon, Text, toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import type { Line } from "./model";
import type { LastTime, LineSetting, PricedLine } from "./preview";

interface LastTimeOfferProps {
  row: PricedLine;
  lastTime: LastTime;
  pricing: LineSetting;
  onUse: (changes: Partial<Line>) => void;
}

/** What the contact paid last time: one tap uses it, and one more makes it the customer's own price. */
export function LastTimeOffer({ row, lastTime, pricing, onUse }: LastTimeOfferProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { attempt, busy } = useLedgerOperation(keepCustomerPrice, { repeatable: true });
  const { contactId, currency } = pricing;
  const { line, product } = row;
  const words = { price: format.money(netPrice(lastTime), currency), name: line.description };
  const pack = product?.packs.find(({ name, size }) => name === line.pack?.name && size === line.pack.size);
  const canKeep = contactId !== null && !!product && !!pack === !!line.pack;

  return (
    <View style={styles.offer}>
      <Icon name="history" size={16} color="muted" />
      <Text variant="meta" color="secondary" style={styles.text}>
        {t(lastTime.inUse ? "lines.lastTime.same" : "lines.lastTime.was", words)}
      </Text>
      {!lastTime.inUse && (
        <Button
          compact
          variant="plain"
          label={t("lines.lastTime.use")}
          accessibilityLabel={t("lines.lastTime.useFor", words)}
          onPress={() => onUse({ own: { price: lastTime.unitPrice, currency }, discount: lastTime.discount })}
        />
      )}
      {lastTime.inUse && canKeep && (
        <Button
          compact
          variant="plain"
          busy={busy}
          label={t("lines.lastTime.keep")}
          accessibilityLabel={t("lines.lastTime.keepFor", words)}
          onPress={() =>
            attempt(
              { contactId, productId: product.id, packId: pack?.id ?? null, price: netPrice(lastTime) },
              () => toast(t("lines.lastTime.kept", words)),
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: "row", alignItems: "center", gap: space.xs, marginTop: -space.xs },
  text: { flex: 1 },
});
