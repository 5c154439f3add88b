import type { ComponentProps, ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, Button, Inline, Screen, toast } from "../components";
import { useGoBack, useUnsavedGuard } from "../navigation";
import { radius } from "../theme";
import type { AppForm } from "./useAppForm";

/** Shows a failure that belongs to no field. Its place is above the save button. */
export function FormError({ form }: { form: { error: string | undefined } }): ReactElement | null {
  return form.error ? <Banner kind="error" message={form.error} /> : null;
}

interface FormScreenProps<Values extends FieldValues, Valid, Result> extends ComponentProps<typeof Screen> {
  form: AppForm<Values, Valid>;
  onSave: (values: Valid) => Promise<Result>;
  /** By default it says "Saved" and goes back. */
  onSaved?: (result: Result) => void;
  saveLabel?: string;
  /** Adds a second button, for saving without leaving. */
  onSaveAndAddAnother?: (values: Valid) => Promise<void>;
}

/** A screen with a save button, which asks before typed changes are left. `footer` goes above the button. */
export function FormScreen<Values extends FieldValues, Valid, Result>(
  props: FormScreenProps<Values, Valid, Result>,
): ReactElement {
  const { form, onSave, onSaved, saveLabel, onSaveAndAddAnother, footer, ...screen } = props;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const allowLeaving = useUnsavedGuard(form.isDirty);

  async function save(values: Valid): Promise<void> {
    const result = await onSave(values);
    allowLeaving();
    if (onSaved) return onSaved(result);
    toast(t("common.saved"));
    goBack();
  }

  return (
    <Screen
      {...screen}
      footer={
        <>
          <FormError form={form} />
          {footer}
          <Inline>
            {onSaveAndAddAnother && (
              <Button
                compact
                style={styles.asHigh}
                variant="secondary"
                label={t("common.saveAndAddAnother")}
                busy={form.busy}
                onPress={form.submit(onSaveAndAddAnother)}
              />
            )}
            <Button
              style={styles.asHigh}
              label={saveLabel ?? t("common.save")}
              busy={form.busy}
              onPress={form.submit(save)}
            />
          </Inline>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ asHigh: { flexGrow: 1, borderRadius: radius.card } });
