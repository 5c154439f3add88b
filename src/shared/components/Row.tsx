import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, space, useIsCramped, type Tone } from "@/shared/theme";
import { FittedText } from "./FittedText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Pill, type PillProps } from "./Pill";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface RowProps {
  title: string;
  /** Past these it ends in an ellipsis. */
  titleLines?: number;
  meta?: string | null;
  icon?: IconName;
  /** The icon tile's colour. */
  tone?: Tone;
  pill?: PillProps | readonly PillProps[] | false | null;
  /** The figure at the end: an `Amount`, or text such as a quantity. */
  value?: ReactNode;
  /** Small text beneath the figure, such as a running balance. */
  valueMeta?: string;
  /** A status beneath the figure, which leaves a long title both lines of the row. */
  valuePill?: PillProps | false;
  /** A control of its own after the row, such as a compact `Button`. */
  action?: ReactNode;
  onPress?: () => void;
  /** Shown by default on a row that can be pressed and ends in nothing else. */
  chevron?: boolean;
  /** Takes the icon tile's place. */
  leading?: ReactNode;
  /** The role and state of a row that is not a plain button. */
  control?: Pick<TouchableProps, "role" | "aria-checked" | "disabled" | "repeatable">;
  testID?: string;
}

export function Row(props: RowProps): ReactElement {
  const { title, meta, icon, tone, pill, value, valueMeta, action, onPress, leading, control, testID } =
    props;
  const styles = useStyles();
  const cramped = useIsCramped();
  const pills = pill ? [pill].flat() : [];
  const hasValue = !!value || !!valueMeta;

  const content = (
    <>
      {leading ?? (icon && !cramped && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={props.titleLines ?? 3}>
            {title}
          </Text>
          {!!meta && <Text variant="meta">{meta}</Text>}
          {pills.length > 0 && (
            <View style={styles.pills}>
              {pills.map((each) => (
                <Pill key={each.label} {...each} />
              ))}
            </View>
          )}
        </View>
        {hasValue && (
          <View style={styles.value}>
            {typeof value === "string" ? <FittedText variant="row">{value}</FittedText> : value}
            {!!valueMeta && <FittedText variant="meta">{valueMeta}</FittedText>}
            {props.valuePill && (
              <View>
                <Pill {...props.valuePill} />
              </View>
            )}
          </View>
        )}
      </View>
      {(props.chevron ?? (!!onPress && !hasValue && !action && !control)) && (
        <Icon name="chevron-right" color="muted" />
      )}
    </>
  );

  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable {...control} onPress={() => onPress()} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", backgroundColor: colors.card },
  main: {
    flex: 1,
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  // A figure that would squeeze the title moves to the next line.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: space.sm,
  },
  texts: { flexGrow: 1, flexBasis: "50%", gap: 2 },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, paddingTop: 2 },
  value: { maxWidth: "100%", alignItems: "flex-end", gap: 2 },
  action: { maxWidth: "45%", flexDirection: "row", alignItems: "center", paddingEnd: space.sm },
}));
