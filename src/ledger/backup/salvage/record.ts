import type { SqlValue } from "@/database/sql";

// https://www.sqlite.org/fileformat2.html#record_format

/** Reads a number of seven bits a byte, and gives it with the place after it. NaN when the bytes run out. */
export function varint(bytes: Uint8Array, from: number): [value: number, next: number] {
  let value = 0;
  for (let at = from; at < from + 9; at++) {
    const byte = bytes[at] ?? NaN;
    value = value * 128 + (byte % 128);
    if (!(byte >= 128)) return [value, at + 1];
  }
  return [NaN, from + 9];
}

export function unsigned(bytes: Uint8Array, from: number, length: number, start: number = 0): number {
  let value = start;
  for (let at = from; at < from + length; at++) value = value * 256 + (bytes[at] ?? NaN);
  return value;
}

/** By serial type. The last two are the constants 0 and 1, and 7 is a float, which the books never hold. */
const NUMBER_BYTES = [0, 1, 2, 3, 4, 6, 8, NaN, 0, 0];
const FIRST_TEXT = 13;

const decoder = new TextDecoder("utf-8", { ignoreBOM: true });

/** A row's values as they are stored. Undefined unless they fill the bytes exactly, and are such as the books hold. */
export function valuesOf(record: Uint8Array): SqlValue[] | undefined {
  const [headerEnd, firstType] = varint(record, 0);
  const values: SqlValue[] = [];
  let at = headerEnd;
  let place = firstType;
  while (place < headerEnd) {
    const [type, next] = varint(record, place);
    place = next;
    const length = type >= FIRST_TEXT ? (type - FIRST_TEXT) / 2 : (NUMBER_BYTES[type] ?? NaN);
    if (!Number.isInteger(length) || at + length > record.length) return undefined;
    if (type >= FIRST_TEXT) values.push(decoder.decode(record.subarray(at, at + length)));
    else if (length === 0) values.push(type === 0 ? null : type - 8);
    else values.push(unsigned(record, at, length, (record[at] ?? 0) >= 128 ? -1 : 0));
    at += length;
  }
  const isExact = values.every((value) => typeof value !== "number" || Number.isSafeInteger(value));
  return isExact && place === headerEnd && at === record.length ? values : undefined;
}
