import type { ReactElement } from "react";
import { Platform, View, type ViewProps } from "react-native";
import { useTextFlow, type TextFlow } from "../i18n";

/**
 * Lays its content out in the direction of the app's language, which need not be the phone's.
 * It is the root of the app and of each modal. React Native's own mirroring is off in app.json, since libraries
 * that follow it would disagree: on an Arabic phone the line chart would run against its dates.
 */
export function TextFlowView({
  textFlow: fixed,
  style,
  ...rest
}: ViewProps & { textFlow?: TextFlow }): ReactElement {
  const ofLanguage = useTextFlow();
  const textFlow = fixed ?? ofLanguage;
  if (Platform.OS === "web") return <View {...rest} {...{ dir: textFlow }} style={style} />;
  return <View {...rest} style={[{ direction: textFlow }, style]} />;
}
