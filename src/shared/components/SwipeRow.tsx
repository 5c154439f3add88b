import { useState, type ReactElement, type ReactNode } from "react";
import { I18nManager } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { makeStyles, space } from "@/shared/theme";
import { useTextFlow } from "../i18n";
import type { SheetAction } from "./ActionSheet";
import { TextFlowView } from "./TextFlowView";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Uncovers one action at the end of a `Row`. It is a shortcut, so offer the action by a tap as well. */
export function SwipeRow({ action, children }: { action: SheetAction; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const textFlow = useTextFlow();
  // While it is swiped, a touch on the row closes it rather than pressing it.
  const [swiped, setSwiped] = useState(false);
  const ink = action.destructive ? "danger" : "accent";

  function renderAction(_progress: unknown, _offset: unknown, row: SwipeableMethods): ReactElement {
    return (
      <Touchable
        aria-hidden
        tabIndex={-1}
        style={[styles.action, action.destructive && styles.destructive]}
        onPress={() => {
          row.close();
          action.onPress();
        }}
      >
        <Icon name={action.icon} color={ink} />
        <Text variant="caption" color={ink} align="center">
          {action.label}
        </Text>
      </Touchable>
    );
  }

  // Swipeable measures its sides in the phone's own direction, so only the row follows the app's.
  return (
    <TextFlowView textFlow={I18nManager.isRTL ? "rtl" : "ltr"}>
      <Swipeable
        onSwipeableOpenStartDrag={() => setSwiped(true)}
        onSwipeableClose={() => setSwiped(false)}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={textFlow === "rtl" ? renderAction : undefined}
        renderRightActions={textFlow === "rtl" ? undefined : renderAction}
      >
        <TextFlowView style={swiped && styles.untouchable}>{children}</TextFlowView>
      </Swipeable>
    </TextFlowView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  action: {
    width: 96,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: space.xs,
    backgroundColor: colors.accentTile,
  },
  untouchable: { pointerEvents: "none" },
  destructive: { backgroundColor: colors.dangerTile },
}));
