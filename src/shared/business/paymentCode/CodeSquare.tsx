import { lazy, useEffect, type ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import type { Drawing } from "./drawing";

interface CodeSquareProps {
  text: string;
  width: number;
  onDrawn?: () => void;
}

/** It loads the very module that a paper does. One shared by two lazy parts would go into the web's first download. */
export const CodeSquare = lazy(async () => {
  const { drawingOf } = await import("./drawing");
  return { default: ({ text, ...props }: CodeSquareProps) => <Square {...drawingOf(text)} {...props} /> };
});

/** Black on white in any theme, since not every bank's reader takes the reverse. */
function Square({ size, path, width, onDrawn }: Drawing & Omit<CodeSquareProps, "text">): ReactElement {
  useEffect(() => onDrawn?.(), [onDrawn]);
  return (
    <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
}
