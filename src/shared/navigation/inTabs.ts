import { createContext } from "react";

/** True on the five tabs, which have the tab bar beneath them and no back button. */
export const InTabsContext = createContext(false);
