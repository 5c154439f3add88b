import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useId, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, AppState, View, type AppStateStatus } from "react-native";
import { KeyboardStickyView } from "@/shared/keyboard";
import { create } from "zustand";
import { makeStyles, radius, shadow, space } from "@/shared/theme";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ToastOptions {
  tone?: "success" | "error";
  action?: { label: string; onPress: () => void };
}

type ShowToast = (message: string, options?: ToastOptions) => void;

interface Toasts {
  shown: (ToastOptions & { message: string; followed?: boolean; owner?: string }) | null;
  /** The focused screen and the sheets over it. The last one shows the toast. */
  hosts: string[];
}

const useToasts = create<Toasts>(() => ({ shown: null, hosts: [] }));

const BRIEF_MS = 4000;
const LONG_MS = 9000;

export const dismissToast = (): void => useToasts.setState({ shown: null });

function show(shown: NonNullable<Toasts["shown"]>): void {
  useToasts.setState({ shown });
  AccessibilityInfo.announceForAccessibility(shown.message);
}

/** A short confirmation above the footer. It follows the user to one more screen, as after a save. */
export const toast: ShowToast = (message, options) => show({ message, ...options });

/** For a toast whose action changes what the caller shows: it goes when the caller does, or is covered. */
export function useOwnToast(): ShowToast {
  const owner = useId();
  useFocusEffect(
    useCallback(() => () => void (useToasts.getState().shown?.owner === owner && dismissToast()), [owner]),
  );
  return (message, options) => show({ message, ...options, owner });
}

export function ToastHost({ place }: { place: { top: number } | { bottom: number } }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const id = useId();
  const shown = useToasts((state) => (state.hosts.at(-1) === id ? state.shown : null));

  useEffect(() => {
    useToasts.setState(({ hosts, shown: last }) => ({
      hosts: [...hosts, id],
      shown: last && !last.followed ? { ...last, followed: true } : null,
    }));
    return () => useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!shown) return;
    const ms = shown.action || shown.tone === "error" ? LONG_MS : BRIEF_MS;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Its time starts again on coming back, or the Undo of a reminder would pass while WhatsApp is in front.
    function follow(state: AppStateStatus): void {
      clearTimeout(timer);
      if (state !== "background") timer = setTimeout(dismissToast, ms);
    }
    follow(AppState.currentState);
    const subscription = AppState.addEventListener("change", follow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [shown]);

  if (!shown) return null;
  const { message, tone, action } = shown;
  const failed = tone === "error";
  return (
    <KeyboardStickyView enabled={"bottom" in place} style={[styles.place, place]}>
      <View role={failed ? "alert" : "status"} style={[styles.toast, failed && styles.failed]}>
        <Icon name={failed ? "alert-circle" : "check-circle"} color={failed ? "danger" : "success"} />
        <View style={styles.content}>
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              compact
              variant="secondary"
              label={action.label}
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </View>
        <IconButton icon="close" label={t("shell.dismiss")} onPress={dismissToast} />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: { position: "absolute", alignSelf: "center", width: "100%", maxWidth: 520, padding: space.sm },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingStart: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.success,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  failed: { borderColor: colors.danger },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
  },
  message: { flexGrow: 1, flexBasis: 110, padding: space.xs },
}));
