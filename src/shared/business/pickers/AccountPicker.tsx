import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Account } from "@/ledger/accounts/model";
import { allAccounts } from "@/ledger/accounts/queries";
import type { Currency } from "@/ledger/money/currency";
import { PickerSheet } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { NewAccountSheet } from "./NewAccountSheet";
import { RecordButton, type RecordPickerProps } from "./RecordButton";
import { useChosenField, type PickerFieldProps } from "./useChosenField";
import { usePreselection } from "./usePreselection";

interface AccountChoice {
  accounts: Account[];
  /** The one with that id if it can be used, else the default, else null. Undefined until they are read. */
  account: Account | null | undefined;
  read: UseQueryResult<Account[]>;
}

/** The accounts that are not archived: those in `currency`, or all without it. */
export function useAccountChoice(id: number | null, currency?: Currency): AccountChoice {
  const read = useLedgerQuery(allAccounts);
  const { data } = read;
  const accounts = (data ?? []).filter(
    (each) => !each.archived && each.currency === (currency ?? each.currency),
  );
  return {
    read,
    accounts,
    account: data && (accounts.find((each) => each.id === id) ?? accounts[0] ?? null),
  };
}

interface AccountSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  currency?: Currency;
  value: number | null;
  onPick: (account: Account) => void;
}

/** The accounts in a currency, or the form that creates its first. */
export function AccountSheet({ currency, value, onPick, ...sheet }: AccountSheetProps): ReactElement | null {
  const format = useFormat();
  const { accounts, account } = useAccountChoice(value, currency);
  if (currency && account === null)
    return sheet.visible ? (
      <NewAccountSheet currency={currency} onClose={sheet.onClose} onAdded={onPick} />
    ) : null;
  return (
    <PickerSheet
      {...sheet}
      options={accounts.map((each) => ({
        value: each.id,
        label: each.name,
        detail: format.money(each.balance, each.currency),
        icon: each.kind === "cash" ? "cash" : "bank-outline",
      }))}
      value={account?.id}
      onSelect={(id) => accounts.filter((each) => each.id === id).forEach(onPick)}
    />
  );
}

interface AccountPickerProps extends RecordPickerProps<Account> {
  /** Left out, every account is offered. */
  currency?: Currency;
  /** Given the default's id, or null where the currency has no account, while `value` cannot be used. */
  onPreselect?: (id: number | null) => void;
}

export function AccountPicker(props: AccountPickerProps): ReactElement {
  const { value, onChange, onPreselect, currency, label, ...button } = props;
  const { t } = useTranslation();
  const { account, read } = useAccountChoice(value, currency);
  // An account that was just created is not among those read before it.
  const mayBeNew = read.isFetching && value !== null && !read.data?.some(({ id }) => id === value);
  usePreselection(value, mayBeNew ? undefined : account && account.id, onPreselect);
  // A default is shown only once the form holds it, so that Save always saves what is on screen.
  const isHeld = !onPreselect || account?.id === value;
  const missing = currency !== undefined && account === null;
  return (
    <RecordButton
      {...button}
      label={label ?? t("common.account")}
      text={isHeld ? account?.name : undefined}
      error={read.isLoadingError ? t("shell.loadFailed") : button.error}
      placeholder={missing ? t("pickers.createAccount", { currency }) : undefined}
      icon={missing ? "plus" : undefined}
      sheet={(sheet) => <AccountSheet {...sheet} currency={currency} value={value} onPick={onChange} />}
    />
  );
}

export function AccountField<Values extends FieldValues>(
  props: PickerFieldProps<Values, Account> & Omit<AccountPickerProps, "value" | "onChange">,
): ReactElement {
  return <AccountPicker {...props} {...useChosenField<Values, Account>(props)} />;
}
