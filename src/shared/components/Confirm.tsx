import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import { create } from "zustand";
import { AreaContext, makeStyles, radius, shadow, space } from "@/shared/theme";
import { Button } from "./Button";
import { TextFlowView } from "./TextFlowView";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface Question {
  title: string;
  /** What will happen. */
  message?: string;
  /** The verb, never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Choice<Value> extends Pick<Question, "title" | "message" | "cancelLabel"> {
  options: readonly { value: Value; label: string; destructive?: boolean }[];
}

type Asked = Choice<unknown> & { answer: (value: unknown) => void };

const useAsked = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** Asks on any platform, and gives null when the owner backs out. A newer question does that to an open one. */
export function choose<Value>(choice: Choice<Value>): Promise<Value | null> {
  useAsked.getState().asked?.answer(null);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function answer(value: unknown): void {
      useAsked.setState({ asked: null });
      resolve(value as Value | null);
    }
    useAsked.setState({ asked: { ...choice, answer } });
  });
}

export const confirm = async ({
  confirmLabel: label,
  destructive,
  ...question
}: Question): Promise<boolean> =>
  (await choose({ ...question, options: [{ value: true, label, destructive }] })) ?? false;

export function ConfirmHost(): ReactElement | null {
  const { asked } = useAsked();
  if (!asked) return null;
  return (
    <Overlay label={asked.title} onClose={() => asked.answer(null)}>
      <AreaContext value="more">
        <Dialog {...asked} />
      </AreaContext>
    </Overlay>
  );
}

function Dialog({ title, message, options, cancelLabel, answer }: Asked): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <TextFlowView style={styles.scrim}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text role="heading" variant="figure">
            {title}
          </Text>
          {!!message && <Text color="secondary">{message}</Text>}
        </ScrollView>
        {options.map(({ value, label, destructive }, at) => (
          <Button
            key={label}
            variant={destructive ? "danger" : at === 0 ? "primary" : "secondary"}
            label={label}
            onPress={() => answer(value)}
          />
        ))}
        <Button variant="plain" label={cancelLabel ?? t("common.cancel")} onPress={() => answer(null)} />
      </View>
    </TextFlowView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "90%",
    gap: space.xs,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  texts: { gap: space.sm, paddingBottom: space.lg },
}));
