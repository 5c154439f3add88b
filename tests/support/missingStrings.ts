/** What the translator logs for a key or a placeholder's value that it lacks. */
export const MISSING_STRING = /^Missing (string|value)/;

/** Fails each test in which one is logged. Throwing at once would not do, since screens catch their errors. */
export function failOnMissingStrings(afterEach) {
  const missing = [];
  const log = console.error;
  console.error = (...parts) => (MISSING_STRING.test(parts[0]) ? missing.push(parts[0]) : log(...parts));
  afterEach(() => {
    if (missing.length > 0) throw new Error([...new Set(missing.splice(0))].join("\n"));
  });
}
