import { router } from "expo-router";
import type { ReactElement } from "react";
import { archiveAccount, deleteAccount, setDefaultAccount } from "@/ledger/accounts/operations";
import type { AccountDetails } from "@/ledger/accounts/queries";
import { ActionSheet, confirm, toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useGoBack } from "@/shared/navigation";
import { useVoice } from "../hooks/useVoice";

interface AccountMenuProps {
  account: AccountDetails;
  visible: boolean;
  onClose: () => void;
}

export function AccountMenu({ account, ...sheet }: AccountMenuProps): ReactElement {
  const { t, format } = useVoice();
  const goBack = useGoBack("/accounts");
  const makeDefault = useLedgerOperation(setDefaultAccount, { repeatable: true });
  const archive = useLedgerOperation(archiveAccount, { repeatable: true });
  const remove = useLedgerOperation(deleteAccount);
  const { id, name, archived, isDefault, isUsed } = account;
  const saved = (): void => toast(t("common.saved"));

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: t("accounts.deleteTitle", { name }),
      message: t("accounts.deleteMessage", { amount: format.money(account.balance, account.currency) }),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!agreed) return;
    remove.attempt(id, () => {
      toast(t("accounts.deleted"));
      goBack();
    });
  }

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
            label: t("accounts.makeDefault"),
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
