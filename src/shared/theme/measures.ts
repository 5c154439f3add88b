import { Platform, type TextStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { tile: 10, field: 12, card: 16, sheet: 24, round: 999 } as const;
export const size = { target: 48, field: 52, content: 800 } as const;
export const shadow = {
  card: "0 1px 3px rgba(15, 23, 42, 0.05)",
  floating: "0 6px 20px rgba(15, 23, 42, 0.16)",
} as const;

/** A phone mirrors "left" and "right" in a right-to-left layout by itself; a browser needs "start" and "end". */
export const textAlign = {
  start: Platform.OS === "web" ? "start" : "left",
  center: "center",
  end: Platform.OS === "web" ? "end" : "right",
} as Record<"start" | "center" | "end", TextStyle["textAlign"]>;

/** No line heights: the system's own leave room for Thai, Devanagari and Urdu. */
export const typeScale = {
  display: { fontSize: 32, fontWeight: "700", fontVariant: ["tabular-nums"] },
  title: { fontSize: 24, fontWeight: "700" },
  figure: { fontSize: 20, fontWeight: "700", fontVariant: ["tabular-nums"] },
  section: { fontSize: 16, fontWeight: "700" },
  row: { fontSize: 15, fontWeight: "600" },
  body: { fontSize: 15, fontWeight: "400" },
  label: { fontSize: 14, fontWeight: "600" },
  meta: { fontSize: 13, fontWeight: "400" },
  caption: { fontSize: 12, fontWeight: "600" },
} satisfies Record<string, TextStyle>;
