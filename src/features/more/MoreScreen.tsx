import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, Rows, Screen, Section, type IconName } from "@/shared/components";
import { useShop, useTrade } from "@/shared/data";
import { useIsSample } from "@/shared/data/useSample";
import { useFormat } from "@/shared/format/useFormat";
import { AreaContext, type Area } from "@/shared/theme";

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, lastBackupOn, isPro } = useShop();
  const { keepsStock } = useTrade();
  const isSample = useIsSample();
  return (
    <Screen title={t("shell.tabs.more")} subtitle={name} icon="storefront-outline">
      <Section title={t("shell.more.business")}>
        <Rows>
          <Destination name="accounts" href="/accounts" icon="wallet-outline" area="money" />
          <Destination name="collections" href="/collections" icon="account-cash-outline" area="contacts" />
          {keepsStock && <Destination name="warehouses" href="/warehouses" icon="warehouse" area="stock" />}
          <Destination name="reports" href="/reports" icon="chart-box-outline" />
        </Rows>
      </Section>
      <Section title={t("shell.more.data")}>
        <Rows>
          <Row
            icon="backup-restore"
            title={t("shell.more.backup")}
            meta={lastBackupOn && t("shell.more.lastBackup", { date: format.date(lastBackupOn) })}
            pill={!isSample && !lastBackupOn && { label: t("shell.more.noBackup"), tone: "warning" }}
            onPress={() => router.navigate("/backup")}
          />
          <Destination name="import" href="/import" icon="table-arrow-down" />
          <Destination name="checkBooks" href="/check-books" icon="shield-check-outline" />
        </Rows>
      </Section>
      <Section title={t("shell.more.app")}>
        <Rows>
          <Destination name="settings" href="/settings" icon="cog-outline" />
          {!isSample && (
            <Row
              icon="star-outline"
              tone={isPro ? "success" : "warning"}
              title={t(isPro ? "upgrade.outcome.unlocked" : "upgrade.title")}
              meta={t("shell.more.upgradeHint")}
              onPress={() => router.navigate("/upgrade")}
            />
          )}
        </Rows>
      </Section>
    </Screen>
  );
}

interface DestinationProps {
  name: "accounts" | "collections" | "warehouses" | "reports" | "import" | "checkBooks" | "settings";
  href: Href;
  icon: IconName;
  /** The hue of the screen that it leads to. */
  area?: Area;
}

function Destination({ name, href, icon, area = "more" }: DestinationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AreaContext value={area}>
      <Row
        icon={icon}
        title={t(`shell.more.${name}`)}
        meta={t(`shell.more.${name}Hint`)}
        onPress={() => router.navigate(href)}
      />
    </AreaContext>
  );
}
