import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View, type ViewProps } from "react-native";

/**
 * Lays its content out in the direction of the app's language, which need not be the phone's.
 * It is the root of the app and of each modal.
 */
export function DirectionView({ style, ...rest }: ViewProps): ReactElement {
  const direction = useTranslation().i18n.dir();
  if (Platform.OS === "web") return <View {...rest} {...{ dir: direction }} style={[{ flex: 1 }, style]} />;
  return <View {...rest} style={[{ flex: 1, direction }, style]} />;
}
