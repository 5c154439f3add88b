import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { repeatingInvoices } from "@/ledger/documents/repeats";
import { Button, Rows, Section } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { AreaContext, space } from "@/shared/theme";
import { TurnRow } from "./TurnRow";
import { TurnsWarning } from "./TurnsWarning";
import { useIssuingTurns } from "./useIssuingTurns";

/** Nothing is issued unseen, so more than these are issued from their own screen. */
const MOST_SHOWN = 5;

/** Today's card for repeating invoices whose day has come. */
export function ReadyInvoices(): ReactElement | null {
  const { t } = useTranslation();
  const ready = useLedgerQuery(repeatingInvoices).data?.ready ?? [];
  const { issue, busy } = useIssuingTurns();
  const count = ready.length;
  if (count === 0) return null;
  const review = (): void => router.navigate("/documents/repeats");
  const showsAll = count <= MOST_SHOWN;
  return (
    <AreaContext value="documents">
      <Section title={t("documents.repeat.ready", { count })}>
        <Rows testID="ready-invoices">
          {ready.slice(0, showsAll ? count : 2).map((turn) => (
            <TurnRow key={`${turn.repeatId} ${turn.date}`} turn={turn} onPress={review} />
          ))}
          <View style={styles.end}>
            {showsAll && <TurnsWarning turns={ready} />}
            <Button
              compact
              variant="secondary"
              label={showsAll ? t("documents.repeat.issue", { count }) : t("documents.repeat.review")}
              busy={busy}
              onPress={showsAll ? () => issue(ready) : review}
            />
          </View>
        </Rows>
      </Section>
    </AreaContext>
  );
}

const styles = StyleSheet.create({ end: { gap: space.sm, padding: space.md } });
