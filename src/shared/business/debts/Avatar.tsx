import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/shared/components";
import { makeStyles, radius } from "@/shared/theme";

/** Written before the consonant that a name is known by. */
const THAI_LEADING_VOWEL = /^[\u0e40-\u0e44]/;

/** A contact's initial on a disc. */
export function Avatar({ name }: { name: string }): ReactElement {
  const [initial = ""] = name.replace(THAI_LEADING_VOWEL, "");
  return (
    <View aria-hidden style={useStyles().disc}>
      <Text variant="section" color="accent" maxFontSizeMultiplier={1.2}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.accentTile,
  },
}));
