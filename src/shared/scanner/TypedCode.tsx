import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { latinDigits } from "@/ledger/text/digits";
import { Field, IconButton, Input } from "../components";

/** For a torn label, a phone without a camera, or a handheld scanner that types a code and Enter. */
export function TypedCode({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const code = latinDigits(text).trim();

  function submit(): void {
    if (!code) return;
    setText("");
    onCode(code);
  }

  return (
    <Field label={t("scanner.typeCode")}>
      <Input
        aria-label={t("scanner.typeCode")}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint="enter"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        trailing={
          <IconButton
            variant="tinted"
            icon="arrow-right"
            label={t("scanner.useCode")}
            disabled={!code}
            onPress={submit}
          />
        }
      />
    </Field>
  );
}
