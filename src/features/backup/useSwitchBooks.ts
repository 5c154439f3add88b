import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Shelf } from "@/ledger/backup/shelf";
import { losesWork, replacing } from "@/ledger/backup/unsavedWork";
import { confirm } from "@/shared/components";
import { useShelf, type Announcement } from "@/shared/data/useShelf";
import { useFormat } from "@/shared/format/useFormat";
import { useLanguage } from "@/shared/i18n";
import { fateOfBooks, workIn } from "./stakeWords";

interface Switch {
  /** It gains what becomes of the books on the device. */
  question?: Parameters<typeof confirm>[0];
  /** By default the one in use stays. */
  language?: string;
}

interface Switching {
  begin: (wanted: Switch) => void;
  busy: boolean;
}

export function useSwitchBooks(
  how: keyof Pick<Shelf, "restoreStaged" | "switchBack" | "startEmpty">,
  onFailure: (error: unknown) => void,
  announce?: Announcement,
): Switching {
  const { t } = useTranslation();
  const format = useFormat();
  const languageInUse = useLanguage();
  const { shelf, today, changeBooks } = useShelf();

  async function askAndSwitch({ question, language = languageInUse }: Switch): Promise<void> {
    const now = await shelf.stakes();
    const stakes = how === "switchBack" ? replacing(now.inUse, null) : now;
    if (question) {
      const message = [question.message, ...fateOfBooks(t, format, stakes)].filter(Boolean).join("\n\n");
      if (!(await confirm({ ...question, message }))) return;
    }
    const giveUpWork = losesWork(stakes);
    if (giveUpWork) {
      const agreed = await confirm({
        title: t("backup.stake.giveUp"),
        message: `${workIn(t, format, stakes.earlier)}\n\n${t("backup.stake.giveUpHint")}`,
        confirmLabel: t("backup.stake.giveUpConfirm"),
        destructive: true,
      });
      if (!agreed) return;
    }
    changeBooks(await shelf[how](today, { language, giveUpWork }), announce);
  }

  const { mutate, isPending } = useMutation({ mutationFn: askAndSwitch, onError: onFailure });
  return { begin: (wanted) => void (isPending || mutate(wanted)), busy: isPending };
}
