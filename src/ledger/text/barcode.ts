/** Phones read one UPC label as 12, 13 or 14 digits, so those lengths are compared padded to 14. */
export function barcodeKey(barcode: string): string {
  const code = barcode.trim();
  return /^\d{12,14}$/.test(code) ? code.padStart(14, "0") : code;
}
