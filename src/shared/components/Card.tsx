import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { makeStyles, radius, shadow, space } from "@/shared/theme";
import { Touchable } from "./Touchable";

interface CardProps {
  /** Makes the whole card a button, which must then hold no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ onPress, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable {...rest} onPress={() => onPress()} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

/** A card that its `Row`s share, with hairlines between them. */
export function Rows({ style, testID, children }: Omit<CardProps, "onPress">): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children).map((row, at) => (
        <Fragment key={isValidElement(row) ? row.key : at}>
          {at > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  padded: { gap: space.md, padding: space.lg },
  clipped: { overflow: "hidden" },
  divider: { height: 1, backgroundColor: colors.line },
}));
