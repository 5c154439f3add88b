import { useEffect, useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";
import { Input } from "../components";
import { typeScale } from "../theme";
import type { ReadoutProps } from "./readoutProps";

/** A browser may have a real keyboard, so this is a field. It raises none on the screen. */
export function Readout({ label, text, invalid, after, onChangeText, onSubmit }: ReadoutProps): ReactElement {
  const field = useRef<TextInput & HTMLInputElement>(null);
  // The end of a long sum is the part that is being typed.
  useEffect(() => void field.current?.scrollTo(field.current.scrollWidth, 0), [text]);
  return (
    <Input
      ref={field}
      aria-label={label}
      inputMode="none"
      autoComplete="off"
      autoFocus
      selectTextOnFocus
      placeholder="0"
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      invalid={invalid}
      style={typeScale.title}
      trailing={after}
    />
  );
}
