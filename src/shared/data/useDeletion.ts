import type { Href } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Operation } from "@/ledger/book";
import { confirm } from "../components/Confirm";
import { toast } from "../components/Toast";
import { useGoBack } from "../navigation/useGoBack";
import { useLedgerOperation } from "./useLedgerOperation";

interface DeletionWords {
  title: string;
  message: string;
  /** Said once it is deleted. */
  done: string;
}

/** Asks, deletes the record that the screen shows, and leaves it. `list` is where to go when there is no way back. */
export function useDeletion(
  operation: Operation<number, void>,
  list: Href,
): (id: number, words: DeletionWords) => Promise<void> {
  const { t } = useTranslation();
  const goBack = useGoBack(list);
  const { attempt } = useLedgerOperation(operation);
  return async (id, { done, ...question }) => {
    if (!(await confirm({ ...question, confirmLabel: t("common.delete"), destructive: true }))) return;
    attempt(id, () => {
      toast(done);
      goBack();
    });
  };
}
