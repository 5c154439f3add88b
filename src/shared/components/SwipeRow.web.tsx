import type { ReactNode } from "react";

/** In a browser a drag ends in a click on the row, so there it has only its taps. */
export const SwipeRow = ({ children }: { children: ReactNode }): ReactNode => children;
