import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import type { z } from "zod";
import type { ClosingSummary } from "@/ledger/accounts/count";
import { Amount, Button, Card, Detail, IconTile, Text } from "@/shared/components";
import { MoneyField, TextField, type AppForm } from "@/shared/form";
import { space } from "@/shared/theme";
import { closingFigures, periodText } from "../figures";
import { useVoice } from "../hooks/useVoice";
import type { countsSchema } from "../validation";
import { verdictOf } from "../wording";
import { FigureLines } from "./Figures";
import { KIND_ICONS } from "./look";
import { WhereToLook } from "./WhereToLook";

interface CountCardProps {
  form: AppForm<z.input<typeof countsSchema>, z.output<typeof countsSchema>>;
  at: number;
  summary: ClosingSummary;
  /** The only account on screen has room for its sums. */
  alone: boolean;
}

export function CountCard({ form, at, summary, alone }: CountCardProps): ReactElement {
  const voice = useVoice();
  const { t, format } = voice;
  const { account, expected, lastCountOn } = summary;
  const { name, kind, currency } = account;
  const [showsSums, setShowsSums] = useState(alone);
  const field = `counts.${at}.counted` as const;
  const counted = useWatch({ control: form.control, name: field });
  const difference = counted === null ? null : counted - expected;
  const ofAccount = (label: string): string => t("form.labelled", { label: name, value: label });

  return (
    <Card testID={`count-${account.id}`}>
      <View style={styles.heading}>
        <IconTile icon={KIND_ICONS[kind]} />
        <View style={styles.name}>
          <Text role="heading" aria-level={2} variant="section">
            {name}
          </Text>
          {!!lastCountOn && (
            <Text variant="meta">{t("accounts.count.last", { date: format.date(lastCountOn) })}</Text>
          )}
        </View>
        {!showsSums && (
          <Button
            compact
            variant="plain"
            style={styles.details}
            label={t("common.details")}
            accessibilityLabel={ofAccount(t("common.details"))}
            onPress={() => setShowsSums(true)}
          />
        )}
      </View>
      {showsSums ? (
        <FigureLines
          caption={periodText(format, summary)}
          figures={closingFigures(t, summary)}
          currency={currency}
        />
      ) : (
        <Detail
          label={t("accounts.count.expected")}
          value={<Amount variant="figure" value={expected} currency={currency} />}
        />
      )}
      <MoneyField
        form={form}
        name={field}
        currency={currency}
        signed={kind === "bank"}
        label={t(`accounts.count.counted.${kind}`)}
        trailing={
          counted === null &&
          (kind === "bank" || expected >= 0) && (
            <Button
              compact
              variant="plain"
              label={t("accounts.count.same")}
              accessibilityLabel={ofAccount(t("accounts.count.same"))}
              onPress={() => form.setValue(field, expected, { shouldDirty: true })}
            />
          )
        }
      />
      {difference !== null && (
        <Text aria-live="polite" variant="section" color={difference === 0 ? "success" : "warning"}>
          {verdictOf(voice, difference, currency)}
        </Text>
      )}
      {!!difference && (
        <>
          <WhereToLook account={account} period={summary} difference={difference} />
          <TextField form={form} name={`counts.${at}.note`} label={t("common.note")} multiline />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.md },
  name: { flex: 1 },
  details: { maxWidth: "40%", marginEnd: -space.md },
});
