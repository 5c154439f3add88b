import type { Colors } from "../theme";

/** Room around the plot for the dots at its edges. */
export const PLOT_INSET = 6;
export const PLOT_HEIGHT = 132;

export const seriesColors = (colors: Colors): string[] => [colors.accent, colors.fieldBorder];
