import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { colorsOf, type Area, type Colors, type Scheme } from "./palette";

export interface Theme {
  area: Area;
  scheme: Scheme;
  colors: Colors;
}

/** Every route is given its area. `<AreaContext value="stock">` lends another hue to a part of a screen. */
export const AreaContext = createContext<Area>("today");

/** The root follows the phone's setting, so that not every text and icon has to subscribe to it. */
export const SchemeContext = createContext<Scheme>("light");

const themes = new Map<string, Theme>();

function themeOf(area: Area, scheme: Scheme): Theme {
  const key = `${area} ${scheme}`;
  const theme = themes.get(key) ?? { area, scheme, colors: colorsOf(area, scheme) };
  themes.set(key, theme);
  return theme;
}

export function useTheme(): Theme {
  return themeOf(useContext(AreaContext), useContext(SchemeContext));
}

/** Gives a hook for styles that depend on the theme. They are built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets = new Map<Theme, Styles>();

  function sheetOf(theme: Theme): Styles {
    const sheet =
      sheets.get(theme) ?? StyleSheet.create(build(theme) as Styles & StyleSheet.NamedStyles<never>);
    sheets.set(theme, sheet);
    return sheet;
  }

  return function useStyles(): Styles {
    "use no memo"; // The React Compiler would hoist this closure away from `sheetOf`.
    return sheetOf(useTheme());
  };
}
