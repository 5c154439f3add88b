import { useEffect, type ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { drawingOf } from "./drawing";

interface CodeSquareProps {
  text: string;
  width: number;
  onDrawn?: () => void;
}

/** Black on white in any theme, since not every bank's reader takes the reverse. */
export default function CodeSquare({ text, width, onDrawn }: CodeSquareProps): ReactElement {
  const { size, path } = drawingOf(text);
  useEffect(() => onDrawn?.(), [onDrawn]);
  return (
    <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
}
