import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

const DOUBLE_TAP_MS = 500;

/**
 * Takes no touches at first. A button that issues a document appears right under the finger that opened it,
 * and must not get the second half of a double tap. Give it a new `key` when its button changes meaning.
 */
export function AfterDoubleTap({ children }: { children: ReactNode }): ReactElement {
  const [waiting, setWaiting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setWaiting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      {children}
      {waiting && <View style={{ position: "absolute", inset: 0 }} />}
    </View>
  );
}
