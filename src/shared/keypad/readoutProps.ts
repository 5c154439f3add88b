import type { ReactNode } from "react";

export interface ReadoutProps {
  label: string;
  text: string;
  invalid: boolean;
  /** The unit, or what a sum comes to. */
  after: ReactNode;
  /** These two are for a computer's keyboard. */
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}
