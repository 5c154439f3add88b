import { useWindowDimensions } from "react-native";

/** Narrower than any phone, as a phone's browser is at 200 % zoom. */
const CRAMPED_WIDTH = 280;

/** True where decoration must give its room to words. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width < CRAMPED_WIDTH;
}
