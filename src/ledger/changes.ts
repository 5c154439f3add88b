/** Like a spread, except that `undefined` changes nothing. */
export function withChanges<Current extends object, Changes extends object>(
  current: Current,
  changes: Changes,
): Current {
  return {
    ...current,
    ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
  };
}
