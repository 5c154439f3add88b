import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Side } from "@/ledger/contacts/model";
import { contactById, type FoundContact } from "@/ledger/contacts/search";
import { useLedgerQuery } from "@/shared/data";
import { ContactSheet, SIDE_NAMES } from "./ContactSheet";
import { RecordButton, type RecordPickerProps } from "./RecordButton";
import { useChosenField, type PickerFieldProps } from "./useChosenField";

interface ContactPickerProps extends RecordPickerProps<FoundContact> {
  /** Left out, customers and suppliers are both offered. */
  side?: Side;
  withArchived?: boolean;
}

export function ContactPicker(props: ContactPickerProps): ReactElement {
  const { value, onChange, side, withArchived, label, ...button } = props;
  const { t } = useTranslation();
  const { data: contact } = useLedgerQuery(contactById, value ?? 0, { enabled: value !== null });
  return (
    <RecordButton
      {...button}
      label={label ?? t(`common.${SIDE_NAMES[side ?? "any"]}`)}
      text={contact?.name}
      sheet={(sheet) => <ContactSheet {...sheet} side={side} withArchived={withArchived} onPick={onChange} />}
    />
  );
}

export function ContactField<Values extends FieldValues>(
  props: PickerFieldProps<Values, FoundContact> & Omit<ContactPickerProps, "value" | "onChange">,
): ReactElement {
  return <ContactPicker {...props} {...useChosenField<Values, FoundContact>(props)} />;
}
