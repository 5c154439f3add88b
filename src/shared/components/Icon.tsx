import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { useTextFlow } from "../i18n";
import { useInks, type Ink } from "./Text";

/** A build keeps only the icons that are named in full somewhere in the source, so never piece a name together. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
}

const QUESTION_MARK = 0x3f;
const POINTS_SIDEWAYS = /(^|-)(left|right|send|undo|redo)($|-)/;

/** For the root, which draws nothing before this is true. A font that fails to load must not keep the books shut. */
export function useIconFont(): boolean {
  const [loaded, error] = useFonts(MaterialCommunityIcons.font);
  return loaded || error !== null;
}

/**
 * Decoration: the control or text beside it carries the meaning. Arrows are mirrored right to left.
 * It is one text, since the library's own component is three and asks for its font each time.
 */
export function Icon({ name, size = 22, color = "secondary" }: IconProps): ReactElement {
  const inks = useInks();
  const mirrored = useTextFlow() === "rtl" && POINTS_SIDEWAYS.test(name);
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, inks[color], { fontSize: size }, mirrored && styles.mirrored]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name] ?? QUESTION_MARK))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontWeight: "normal", fontStyle: "normal" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
