export { radius, shadow, size, space, textAlign, typeScale } from "./measures";
export { toneColors, type Area, type Colors, type Tone } from "./palette";
export { AreaContext, makeStyles, SchemeContext, useTheme, type Theme } from "./useTheme";
export { useIsCramped } from "./useIsCramped";
