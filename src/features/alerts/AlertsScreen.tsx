import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { updateBusiness } from "@/ledger/business/operations";
import { PickerSheet, QueryView, Row, Rows, Screen, Section, SwitchRow, Text } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery, useShop, useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { dailyAlertOf } from "@/shared/business/alerts/dailyAlert";
import { PermissionBanner } from "./PermissionBanner";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const { keepsStock } = useTrade();
  const update = useLedgerOperation(updateBusiness, { repeatable: true });
  const preview = useLedgerQuery(dailyAlertOf);
  const [choosing, setChoosing] = useState(false);

  return (
    <Screen title={t("settings.alerts")} icon="bell-outline">
      <PermissionBanner />
      <Rows>
        <Row
          icon="clock-outline"
          title={t("alerts.time")}
          meta={format.hour(shop.alertHour)}
          onPress={() => setChoosing(true)}
        />
        {keepsStock && (
          <SwitchRow
            icon="package-variant"
            title={t("alerts.lowStock")}
            meta={t("alerts.lowStockHint")}
            checked={shop.lowStockAlerts === 1}
            onChange={(lowStockAlerts) => update.attempt({ lowStockAlerts })}
          />
        )}
      </Rows>
      <Section title={t("alerts.preview")}>
        <QueryView query={preview}>
          {(alert) => (
            <>
              {alert && (
                <Rows>
                  <Row icon="bell-ring-outline" title={alert.title} meta={alert.body} />
                </Rows>
              )}
              <Text variant="meta">{t(alert ? "alerts.noNames" : "alerts.nothingToTell")}</Text>
            </>
          )}
        </QueryView>
      </Section>
      <PickerSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t("alerts.time")}
        options={HOURS.map((value) => ({ value, label: format.hour(value) }))}
        value={shop.alertHour}
        onSelect={(alertHour) => update.attempt({ alertHour })}
      />
    </Screen>
  );
}
