import { router } from "expo-router";
import type { ReactElement } from "react";
import { archiveAccount, deleteAccount, setDefaultAccount } from "@/ledger/accounts/operations";
import type { AccountDetails } from "@/ledger/accounts/queries";
import { ActionSheet, toast } from "@/shared/components";
import { useDeletion, useLedgerOperation } from "@/shared/data";
import { useVoice } from "../hooks/useVoice";

interface AccountMenuProps {
  account: AccountDetails;
  visible: boolean;
  onClose: () => void;
}

export function AccountMenu({ account, ...sheet }: AccountMenuProps): ReactElement {
  const { t, format } = useVoice();
  const makeDefault = useLedgerOperation(setDefaultAccount, { repeatable: true });
  const archive = useLedgerOperation(archiveAccount, { repeatable: true });
  const remove = useDeletion(deleteAccount, "/accounts");
  const { id, name, archived, isDefault, isUsed } = account;
  const saved = (): void => toast(t("common.saved"));

  const askToDelete = (): Promise<void> =>
    remove(id, {
      title: t("common.deleteQuestion", { name }),
      message: t("accounts.deleteMessage", { amount: format.money(account.balance, account.currency) }),
      done: t("accounts.deleted"),
    });

  return (
    <ActionSheet
      {...sheet}
      title={name}
      actions={[
        {
          label: t("common.edit"),
          icon: "pencil-outline",
          onPress: () => router.navigate(`/accounts/${id}/edit`),
        },
        !isDefault &&
          !archived && {
            label: t("common.makeDefault"),
            hint: t("accounts.defaultHint"),
            icon: "star-outline",
            onPress: () => makeDefault.attempt(id, saved),
          },
        !isDefault && {
          label: t(archived ? "common.unarchive" : "common.archive"),
          hint: account.balance === 0 ? undefined : t("accounts.archiveHint"),
          icon: "archive-outline",
          onPress: () => archive.attempt({ id, archived: !archived }, saved),
        },
        !isDefault &&
          !isUsed && {
            label: t("common.delete"),
            icon: "trash-can-outline",
            destructive: true,
            onPress: () => void askToDelete(),
          },
      ]}
    />
  );
}
