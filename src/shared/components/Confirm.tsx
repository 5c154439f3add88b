import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import { create } from "zustand";
import { AreaContext, makeStyles, radius, shadow, space } from "@/shared/theme";
import { Button } from "./Button";
import { DirectionView } from "./DirectionView";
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

type Asked = Question & { answer: (yes: boolean) => void };

const useAsked = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** Asks a yes-or-no question on any platform. A newer question answers an open one with no. */
export function confirm(question: Question): Promise<boolean> {
  useAsked.getState().asked?.answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useAsked.setState({ asked: null });
      resolve(yes);
    }
    useAsked.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactElement | null {
  const { asked } = useAsked();
  if (!asked) return null;
  return (
    <Overlay label={asked.title} onClose={() => asked.answer(false)}>
      <AreaContext value="more">
        <Dialog {...asked} />
      </AreaContext>
    </Overlay>
  );
}

function Dialog({ title, message, confirmLabel, cancelLabel, destructive, answer }: Asked): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <DirectionView style={styles.scrim}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text role="heading" variant="figure">
            {title}
          </Text>
          {!!message && <Text color="secondary">{message}</Text>}
        </ScrollView>
        <Button
          variant={destructive ? "danger" : "primary"}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
        <Button variant="plain" label={cancelLabel ?? t("common.cancel")} onPress={() => answer(false)} />
      </View>
    </DirectionView>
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
