import { useLayoutEffect, useRef, type ReactElement } from "react";
import type { Text as NativeText } from "react-native";
import { Text, type TextProps } from "./Text";

const waiting = new Set<HTMLElement>();

/** All are measured before any is changed, so that the page is laid out once and not for each of them. */
function fitWaiting(): void {
  const elements = [...waiting];
  waiting.clear();
  for (const { style } of elements) if (style.zoom) style.zoom = "";
  const sizes = elements.map((element) => ({
    element,
    room: element.clientWidth,
    needed: element.scrollWidth,
  }));
  for (const { element, room, needed } of sizes)
    if (needed > room) element.style.zoom = String((room - 2) / needed);
}

function fitBeforeNextFrame(element: HTMLElement): void {
  if (waiting.size === 0) requestAnimationFrame(fitWaiting);
  waiting.add(element);
}

const resizes = new ResizeObserver((entries) => {
  for (const { target } of entries) fitBeforeNextFrame(target as HTMLElement);
});

/** A browser has no `adjustsFontSizeToFit`, so the overflow is measured and zoomed away. */
export function FittedText(props: TextProps): ReactElement {
  const text = useRef<NativeText & HTMLElement>(null);

  useLayoutEffect(() => {
    const element = text.current;
    if (!element) return;
    fitBeforeNextFrame(element);
    resizes.observe(element);
    return () => resizes.unobserve(element);
  }, [props.children]);

  return <Text ref={text} numberOfLines={1} {...props} />;
}
