import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Sheet, type SheetProps } from "@/shared/components/Sheet";
import { space } from "@/shared/theme";

interface SearchSheetProps extends Pick<SheetProps, "title" | "onClose" | "footer" | "children"> {
  search: ReactNode;
}

/** A tall sheet with a search field over a list. It is open while mounted. */
export function SearchSheet({ search, children, ...sheet }: SearchSheetProps): ReactElement {
  return (
    <Sheet visible fill {...sheet}>
      <View style={styles.search}>{search}</View>
      <View style={styles.list}>{children}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  list: { flex: 1 },
});
