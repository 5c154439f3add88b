import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import type { ZodType } from "zod";
import { Refusal } from "@/ledger/refusal";
import { useErrorMessage } from "../i18n/useErrorMessage";

type Kept = "control" | "getValues" | "setValue" | "setError" | "setFocus" | "reset";

export interface AppForm<Values extends FieldValues, Valid = Values> extends Pick<
  UseFormReturn<Values, unknown, Valid>,
  Kept
> {
  /** Gives a button's `onPress`. What `save` throws is shown on the form, and what was typed stays. */
  submit(save: (values: Valid) => unknown): () => Promise<void>;
  busy: boolean;
  isDirty: boolean;
  /** A failure that belongs to no field on screen. `FormError` shows it. */
  error: string | undefined;
  /** The fields on screen, by name. One that holds unreadable text stops the save. */
  shownFields: Map<string, { unreadable: boolean }>;
  /** Unreadable text leaves a field's value empty, but is still work that leaving would lose. */
  setUnreadable(name: string, unreadable: boolean): void;
}

export function useAppForm<Values extends FieldValues, Valid>(
  schema: ZodType<Valid, Values>,
  defaultValues: NoInfer<Values>,
): AppForm<Values, Valid> {
  "use no memo"; // react-hook-form changes `formState` on an object that keeps its identity.
  const form = useForm<Values, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { control, getValues, setValue, setError, setFocus, reset, formState } = form;
  const [shownFields] = useState(() => new Map<string, { unreadable: boolean }>());
  const [hasUnreadable, setHasUnreadable] = useState(false);
  const messageOf = useErrorMessage();

  function setUnreadable(name: string, unreadable: boolean): void {
    shownFields.set(name, { unreadable });
    setHasUnreadable([...shownFields.values()].some((field) => field.unreadable));
  }

  function showFailure(error: unknown): void {
    const field = error instanceof Refusal ? String(error.details.field) : "";
    const place = shownFields.has(field) ? (field as Path<Values>) : "root";
    setError(place, { message: messageOf(error) }, { shouldFocus: true });
  }

  function showUnplaced(errors: FieldErrors<Values>): void {
    const [, unplaced] = Object.entries(errors).find(([name]) => !shownFields.has(name)) ?? [];
    if (typeof unplaced?.message === "string") setError("root", { message: unplaced.message });
  }

  const submit: AppForm<Values, Valid>["submit"] = (save) => () =>
    form.handleSubmit(async (values) => {
      const [unreadable] = [...shownFields].find(([, field]) => field.unreadable) ?? [];
      if (unreadable) return setFocus(unreadable as Path<Values>);
      try {
        await save(values);
      } catch (error) {
        showFailure(error);
      }
    }, showUnplaced)();

  return {
    control,
    getValues,
    setValue,
    setError,
    setFocus,
    reset,
    submit,
    shownFields,
    setUnreadable,
    busy: formState.isSubmitting,
    isDirty: formState.isDirty || hasUnreadable,
    error: formState.errors.root?.message,
  };
}
