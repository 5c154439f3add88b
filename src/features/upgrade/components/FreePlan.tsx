import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FREE_LIMIT, hasRoom, planUsage } from "@/ledger/business/plan";
import { Card, ProgressBar, QueryView, Section, Text } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";

const LIMITED = ["contacts", "products"] as const;

export function FreePlan(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const usage = useLedgerQuery(planUsage);
  return (
    <Section title={t("upgrade.freePlan")}>
      <QueryView query={usage}>
        {(used) => (
          <Card>
            {LIMITED.map((kind) => (
              <View key={kind} style={styles.meter}>
                <View style={styles.line}>
                  <Text variant="row">{t(`shell.tabs.${kind}`)}</Text>
                  <Text variant="row">
                    {t("upgrade.used", { used: format.count(used[kind]), limit: FREE_LIMIT })}
                  </Text>
                </View>
                <ProgressBar
                  label={t(`shell.tabs.${kind}`)}
                  done={used[kind]}
                  total={FREE_LIMIT}
                  tone={hasRoom(used, kind) ? "accent" : "warning"}
                />
              </View>
            ))}
            <Text variant="meta">{t("upgrade.freeHint")}</Text>
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.xs },
  line: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.sm },
});
