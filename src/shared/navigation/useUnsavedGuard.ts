import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { TFunction } from "i18next";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../components/Confirm";
import { useBrowserGuard } from "./useBrowserGuard";

export const confirmLeaving = (t: TFunction): Promise<boolean> =>
  confirm({
    title: t("shell.unsaved.title"),
    message: t("shell.unsaved.message"),
    confirmLabel: t("common.discard"),
    cancelLabel: t("shell.unsaved.keep"),
    destructive: true,
  });

/** Asks before the screen is left while `unsaved`. After a save, call what it returns and then navigate. */
export function useUnsavedGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);

  useEffect(() => {
    if (unsaved) saved.current = false;
  }, [unsaved]);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave = saved.current || (await confirmLeaving(t));
    if (leave) navigation.dispatch(data.action);
  });

  useBrowserGuard(() => unsaved && !saved.current && navigation.isFocused());

  return () => {
    saved.current = true;
  };
}
