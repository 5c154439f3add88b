import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { isSum } from "@/ledger/text/typedSum";
import { Field, FittedText, Text } from "../components";
import { useKeyboardIsUp } from "../keyboard";
import { space } from "../theme";
import { Keys } from "./Keys";
import { Readout } from "./Readout";
import type { Keyed } from "./useKeyed";

export interface KeypadProps {
  keyed: Keyed;
  /** For a screen reader. The sheet's title says it to the eye. */
  label: string;
  /** "€" or "kg". */
  unit?: string | null;
  /** What the text comes to, as it is shown once it is a sum. */
  result?: string;
  hint?: string;
  error?: string;
  /** Enter, on a computer's keyboard. */
  onSubmit?: () => void;
  /** Between the number and the keys. The keys give way to the phone's keyboard while a field here has it up. */
  children?: ReactNode;
}

/** A number over keys that add and multiply. */
export function Keypad(props: KeypadProps): ReactElement {
  const { keyed, label, unit, result, hint, error, onSubmit, children } = props;
  const keyboardIsUp = useKeyboardIsUp();
  const after =
    result && isSum(keyed.text) ? (
      <View style={styles.result}>
        <FittedText variant="section" color="accent">{`= ${result}`}</FittedText>
      </View>
    ) : (
      !!unit && <Text color="muted">{unit}</Text>
    );
  return (
    <View style={styles.keypad}>
      <Field label="" hint={hint} error={error}>
        <Readout
          {...{ label, after, onSubmit }}
          text={keyed.text}
          invalid={!!error}
          onChangeText={keyed.type}
        />
      </Field>
      {children}
      {!keyboardIsUp && <Keys onKey={keyed.press} />}
    </View>
  );
}

const styles = StyleSheet.create({ keypad: { gap: space.sm }, result: { maxWidth: "50%" } });
