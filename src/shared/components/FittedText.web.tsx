import { useLayoutEffect, useRef, type ReactElement } from "react";
import type { Text as NativeText } from "react-native";
import { Text, type TextProps } from "./Text";

/** A browser has no `adjustsFontSizeToFit`, so the overflow is measured and zoomed away. */
export function FittedText({ style, ...rest }: TextProps): ReactElement {
  const text = useRef<NativeText & HTMLElement>(null);

  function fit(): void {
    const element = text.current;
    if (!element) return;
    element.style.zoom = "";
    const { clientWidth, scrollWidth } = element;
    if (scrollWidth > clientWidth) element.style.zoom = String((clientWidth - 2) / scrollWidth);
  }

  useLayoutEffect(fit, [rest.children]);
  return <Text ref={text} numberOfLines={1} onLayout={fit} {...rest} style={style} />;
}
