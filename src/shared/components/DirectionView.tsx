import type { ReactElement } from "react";
import { Platform, View, type ViewProps } from "react-native";
import { useDirection, type Direction } from "../i18n";

/**
 * Lays its content out in the direction of the app's language, which need not be the phone's.
 * It is the root of the app and of each modal. React Native's own mirroring is off in app.json, since libraries
 * that follow it would disagree: on an Arabic phone the line chart would run against its dates.
 */
export function DirectionView({
  direction: fixed,
  style,
  ...rest
}: ViewProps & { direction?: Direction }): ReactElement {
  const ofLanguage = useDirection();
  const direction = fixed ?? ofLanguage;
  if (Platform.OS === "web") return <View {...rest} {...{ dir: direction }} style={style} />;
  return <View {...rest} style={[{ direction }, style]} />;
}
