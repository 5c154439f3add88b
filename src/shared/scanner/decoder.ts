/** A phone decodes barcodes natively, so there is nothing to prepare. */
export async function prepareDecoder(): Promise<void> {}
