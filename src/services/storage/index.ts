/** A phone never clears an app's documents to make room, so there is nothing to ask for. */
export function keepStorage(): void {}
