/** Asks the browser not to clear the books when space runs low. It may say no. */
export function keepStorage(): void {
  // `storage` is missing on a page that is not served securely, where the books fail to open and say so.
  void navigator.storage?.persist().catch(() => undefined);
}
