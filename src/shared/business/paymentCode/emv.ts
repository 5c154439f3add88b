// EMVCo's merchant-presented QR format, on which Pix and PromptPay are built.

/** An id, the value's length in two digits, and the value. An empty one is left out. */
export const field = (id: string, value: string | false | null | undefined): string =>
  value ? `${id}${String(value.length).padStart(2, "0")}${value}` : "";

/** CRC-16 with the polynomial 1021 and the start FFFF. */
function checksum(text: string): string {
  let crc = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, "0");
}

export function emvPayload(...fields: string[]): string {
  const text = `${field("00", "01")}${fields.join("")}6304`;
  return text + checksum(text);
}

export type Fields = Partial<Record<string, string>>;

export function fieldsOf(text: string = ""): Fields {
  const fields: Fields = {};
  for (let at = 0; /^\d{4}/.test(text.slice(at));) {
    const end = at + 4 + Number(text.slice(at + 2, at + 4));
    fields[text.slice(at, at + 2)] = text.slice(at + 4, end);
    at = end;
  }
  return fields;
}

export const looksLikeEmv = (text: string): boolean => text.startsWith("000201");

export const isIntact = (payload: string): boolean =>
  checksum(payload.slice(0, -4)) === payload.slice(-4).toUpperCase();
