/** Feedback only ever accompanies something on screen, so none of these waits or fails. */
export interface Haptics {
  /** A tile tapped, a stepper stepped, a code scanned. */
  tick(): void;
  success(): void;
  failure(): void;
}
