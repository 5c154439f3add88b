import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Inline, Sheet } from "../components";
import { confirmLeaving } from "../navigation/useUnsavedGuard";
import { FormError } from "./FormScreen";
import type { AppForm } from "./useAppForm";

interface FormSheetProps<Values extends FieldValues, Valid> {
  form: AppForm<Values, Valid>;
  title: string;
  /** What it throws is shown on the form. Closing the sheet after it is the caller's job. */
  onSave: (values: Valid) => unknown;
  onClose: () => void;
  saveLabel?: string;
  /** A second button, before the save button. */
  beside?: ReactNode;
  children: ReactNode;
}

/** A short form in a sheet, which is open while mounted and asks before typed changes are left. */
export function FormSheet<Values extends FieldValues, Valid>(
  props: FormSheetProps<Values, Valid>,
): ReactElement {
  const { form, title, onSave, onClose, saveLabel, beside, children } = props;
  const { t } = useTranslation();

  async function close(): Promise<void> {
    if (!form.isDirty || (await confirmLeaving(t))) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      footer={
        <>
          <FormError form={form} />
          <Inline>
            {beside}
            <Button label={saveLabel ?? t("common.save")} busy={form.busy} onPress={form.submit(onSave)} />
          </Inline>
        </>
      }
    >
      {children}
    </Sheet>
  );
}
