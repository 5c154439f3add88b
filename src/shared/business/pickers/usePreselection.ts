import { useEffect, useEffectEvent } from "react";

/** Tells the owner of `value` when the picker shows another id. `shown` is undefined until the choices are read. */
export function usePreselection(
  value: number | null,
  shown: number | null | undefined,
  onPreselect: ((id: number | null) => void) | undefined,
): void {
  const report = useEffectEvent((id: number | null) => onPreselect?.(id));
  useEffect(() => {
    if (shown !== undefined && shown !== value) report(shown);
  }, [shown, value]);
}
