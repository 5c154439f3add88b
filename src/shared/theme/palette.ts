/** Each part of the app has its own hue. */
export type Area = "today" | "money" | "contacts" | "stock" | "documents" | "more";
export type Scheme = "light" | "dark";

interface Hue {
  /** White text passes WCAG AA on both ends. */
  gradient: readonly [string, string];
  /** Where the header's differs from the body's. */
  header?: readonly [string, string];
  light: { accent: string; accentTile: string; page: string };
  dark: { accent: string; accentTile: string; page: string };
}

const HUES: Record<Area, Hue> = {
  today: {
    gradient: ["#6265F0", "#4338CA"],
    light: { accent: "#4338CA", accentTile: "#E0E7FF", page: "#F6F7FC" },
    dark: { accent: "#A5B4FC", accentTile: "#2B2B63", page: "#0D1020" },
  },
  money: {
    gradient: ["#0C875E", "#047857"],
    light: { accent: "#047857", accentTile: "#D1FAE5", page: "#F3FAF6" },
    dark: { accent: "#6EE7B7", accentTile: "#0B3D30", page: "#091419" },
  },
  // Red in a page's body means late or destructive, so the hue stays in the header and the rest is ink.
  contacts: {
    header: ["#D93854", "#BE123C"],
    gradient: ["#566A8F", "#33415F"],
    light: { accent: "#33415F", accentTile: "#E3E8F3", page: "#FBF7F8" },
    dark: { accent: "#C3CFEA", accentTile: "#2F3C5A", page: "#150F1A" },
  },
  stock: {
    gradient: ["#0B7EB2", "#075985"],
    light: { accent: "#075985", accentTile: "#BAE6FD", page: "#F2F9FD" },
    dark: { accent: "#7DD3FC", accentTile: "#0C3A55", page: "#09131F" },
  },
  // Its burnt orange would pass for red too, so the body is amber.
  documents: {
    header: ["#D04900", "#9A3412"],
    gradient: ["#B55E05", "#8A4505"],
    light: { accent: "#824305", accentTile: "#FFE7C7", page: "#FFF9F1" },
    dark: { accent: "#F7C287", accentTile: "#472C12", page: "#151116" },
  },
  more: {
    gradient: ["#3473DA", "#1D4ED8"],
    light: { accent: "#1D4ED8", accentTile: "#DBEAFE", page: "#F5F8FE" },
    dark: { accent: "#93C5FD", accentTile: "#1A3260", page: "#0B1220" },
  },
};

const LIGHT = {
  card: "#FFFFFF",
  /** Tracks, pressed rows and neutral pills. */
  sunken: "#F1F5F9",
  line: "#E2E8F0",
  fieldBorder: "#8896AA",
  text: "#0F172A",
  secondary: "#475569",
  muted: "#5F6E84",
  success: "#047857",
  successTile: "#D1FAE5",
  warning: "#B45309",
  warningTile: "#FFF7DB",
  /** The steps between success and danger in a chart. Not for text. */
  amber: "#EAB308",
  orange: "#F97316",
  danger: "#B91C1C",
  dangerTile: "#FEE2E2",
  onGradient: "#FFFFFF",
  /** Translucent patches on the gradient. */
  glass: "rgba(255, 255, 255, 0.18)",
  scrim: "rgba(15, 23, 42, 0.5)",
};

const DARK: typeof LIGHT = {
  ...LIGHT,
  card: "#182133",
  sunken: "#232E44",
  line: "#2D3950",
  fieldBorder: "#71809A",
  text: "#F1F5F9",
  secondary: "#CBD5E1",
  muted: "#9FAEC3",
  success: "#6EE7B7",
  successTile: "#0B3D30",
  warning: "#FCD34D",
  warningTile: "#45330C",
  danger: "#FCA5A5",
  dangerTile: "#521C1F",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export type Colors = typeof LIGHT & Hue["light"] & Required<Pick<Hue, "gradient" | "header">>;

export function colorsOf(area: Area, scheme: Scheme): Colors {
  const { gradient, header = gradient } = HUES[area];
  return { ...(scheme === "dark" ? DARK : LIGHT), ...HUES[area][scheme], gradient, header };
}

/** What a colour says. `accent` is the hue of the area. */
export type Tone = "accent" | "neutral" | "success" | "warning" | "danger";

/** A tone's text colour, and the pale ground that it is readable on. */
export function toneColors(colors: Colors, tone: Tone): { ink: string; tile: string } {
  if (tone === "neutral") return { ink: colors.secondary, tile: colors.sunken };
  return { ink: colors[tone], tile: colors[`${tone}Tile`] };
}
