import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { troubleOf } from "@/ledger/backup/trouble";
import { Row, toast } from "@/shared/components";
import { useShelf } from "@/shared/data/useShelf";
import { useFormat } from "@/shared/format/useFormat";
import { i18n } from "@/shared/i18n";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { useSwitchBooks } from "./useSwitchBooks";

/** Undoes the last restore. */
export function SwitchBackRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const replacedOn = useShelf().shelf.replaced?.on;
  const { begin } = useSwitchBooks(
    "switchBack",
    (error) =>
      toast(t(troubleOf(error) === "diskFull" ? "backup.diskFull" : "backup.undo.unreadable"), {
        tone: "error",
      }),
    () => i18n.t("backup.undo.done"),
  );
  return (
    <Row
      icon="undo-variant"
      title={t("backup.undo.title")}
      meta={replacedOn && t("backup.undo.hint", { date: format.date(replacedOn) })}
      onPress={() =>
        begin({
          question: { title: t("backup.undo.question"), confirmLabel: t("backup.undo.confirm") },
        })
      }
    />
  );
}

export function StartEmptyRow(): ReactElement {
  const { t } = useTranslation();
  const messageOf = useErrorMessage();
  const { begin } = useSwitchBooks("startEmpty", (error) => toast(messageOf(error), { tone: "error" }));
  return (
    <Row
      icon="book-plus-outline"
      title={t("safety.empty.title")}
      meta={t("safety.empty.hint")}
      onPress={() =>
        begin({
          question: {
            title: t("safety.empty.question"),
            confirmLabel: t("safety.empty.title"),
            destructive: true,
          },
        })
      }
    />
  );
}
