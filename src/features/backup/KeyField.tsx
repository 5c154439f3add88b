import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { keyDigitsIn, keyGroups } from "@/ledger/backup/backupKey";
import { Text } from "@/shared/components";
import { Field } from "@/shared/components/Field";
import { Input } from "@/shared/components/Input";
import { useFormat } from "@/shared/format/useFormat";

interface KeyFieldProps {
  label: string;
  typed: string;
  onChange: (typed: string) => void;
  onSubmit: () => void;
  error: string | undefined;
}

export function KeyField({ label, typed, onChange, onSubmit, error }: KeyFieldProps): ReactElement {
  const format = useFormat();
  // Beneath the field, since regrouping its own text would move the caret.
  const groups = keyGroups(keyDigitsIn(typed));
  return (
    <Field label={label} error={error} below={<Text variant="meta">{format.code(groups.join("  "))}</Text>}>
      <Input
        autoFocus
        aria-label={label}
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
        maxLength={200}
        value={typed}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        invalid={!!error}
        style={styles.digits}
      />
    </Field>
  );
}

// All thirty fit the narrowest phone.
const styles = StyleSheet.create({ digits: { fontSize: 15, fontVariant: ["tabular-nums"] } });
