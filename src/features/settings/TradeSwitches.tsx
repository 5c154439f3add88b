import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { setPreference } from "@/ledger/business/preferences";
import { WANTS_STOCK, WANTS_VAT } from "@/ledger/business/trade";
import { Rows, SwitchRow } from "@/shared/components";
import { useLedgerOperation, useShop, useTrade } from "@/shared/data";

/** The way to begin with VAT or stock. Once the books hold either, its switch has nothing left to decide. */
export function TradeSwitches(): ReactElement | null {
  const { t } = useTranslation();
  const { hasVat, hasGoods, isNew } = useShop();
  const { usesVat, keepsStock } = useTrade();
  const { attempt } = useLedgerOperation(setPreference, { repeatable: true });
  const stockIsSettled = hasGoods || isNew;
  if (hasVat && stockIsSettled) return null;
  return (
    <Rows>
      {!hasVat && (
        <SwitchRow
          icon="percent-outline"
          title={t("settings.usesVat")}
          checked={usesVat}
          onChange={(value) =>
            attempt({ name: WANTS_VAT.name, value }, () => value && router.navigate("/settings/pricing"))
          }
        />
      )}
      {!stockIsSettled && (
        <SwitchRow
          icon="package-variant-closed"
          title={t("settings.keepsStock")}
          checked={keepsStock}
          onChange={(value) => attempt({ name: WANTS_STOCK.name, value })}
        />
      )}
    </Rows>
  );
}
