import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { latinDigits } from "@/ledger/text/digits";
import { Button, Field, IconButton, Input } from "../components";

interface TypedCodeProps {
  onCode: (code: string) => void;
  /** Adds a Done button, which first takes what has been typed. */
  onDone?: () => void;
}

/** For a torn label, a phone without a camera, or a handheld scanner that types a code and Enter. */
export function TypedCode({ onCode, onDone }: TypedCodeProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const code = latinDigits(text).trim();

  function submit(): void {
    if (!code) return;
    setText("");
    onCode(code);
  }

  function finish(): void {
    submit();
    onDone?.();
  }

  return (
    <>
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
      {onDone && <Button label={t("common.done")} onPress={finish} />}
    </>
  );
}
