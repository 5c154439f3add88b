/** A phone decodes barcodes natively, so there is nothing to prepare. */
export function prepareDecoder(): void {}
