import type { ReactElement } from "react";
import { Text, type TextProps } from "./Text";

/** One line, which shrinks where it would be cut off. */
export function FittedText({ style, ...rest }: TextProps): ReactElement {
  return <Text numberOfLines={1} adjustsFontSizeToFit {...rest} style={[{ maxWidth: "100%" }, style]} />;
}
