import { TextDecoder } from "@exodus/bytes/encoding.js";
import { Unzip, UnzipInflate, unzipSync } from "fflate";
import { Parser } from "saxen";
import { refuse } from "../../refusal";
import { MOST_UNPACKED_MEGABYTES } from "../model";
import type { Work } from "../work";

/** Hears the elements of one XML file in a workbook, by their names without a prefix. */
export interface PartReader {
  open(tag: string, attribute: (name: string) => string | undefined): void;
  /** `text` is what the element holds, if it has no children. */
  close?(tag: string, text: string): void;
}

const PACKED_PIECE = 4096;
const XML_PIECE = 4096;
const DEEPEST = 100;
/** Far more than the 32,767 characters of a cell. */
const LONGEST_ELEMENT = 1_000_000;

function checkUnpacked(bytes: number): void {
  if (bytes > MOST_UNPACKED_MEGABYTES * 1_000_000)
    refuse("workbookTooLarge", { limit: MOST_UNPACKED_MEGABYTES });
}

/** Goes by the archive's own directory, so it unpacks nothing. Pictures do not count. */
export function checkUnpackedSize(bytes: Uint8Array): void {
  let total = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (name.endsWith(".xml")) checkUnpacked((total += originalSize));
      return false;
    },
  });
}

const unprefixed = (name: string): string => name.slice(name.indexOf(":") + 1);

/** Gives the function that takes an XML file's bytes, piece by piece. */
function xmlInto(reader: PartReader): (bytes: Uint8Array, isLast: boolean) => void {
  const decoder = new TextDecoder();
  let [text, depth, sinceTag] = ["", 0, 0];
  const parser = new Parser()
    .on("openTag", (tag, attributes, decode) => {
      if (++depth > DEEPEST) refuse("csvUnreadable");
      text = "";
      sinceTag = 0;
      reader.open(unprefixed(tag), (name) => {
        const all = attributes();
        const value = all[name === ":id" ? (Object.keys(all).find((key) => key.endsWith(name)) ?? "") : name];
        return value && decode(value);
      });
    })
    .on("text", (more, decode) => (text += decode(more)))
    .on("cdata", (more) => (text += more))
    .on("closeTag", (tag) => {
      depth--;
      reader.close?.(unprefixed(tag), text);
    });
  return (bytes, isLast) => {
    sinceTag += bytes.length;
    if (sinceTag > LONGEST_ELEMENT) refuse("csvUnreadable");
    parser.write(decoder.decode(bytes, { stream: !isLast }));
    if (isLast) parser.end();
  };
}

/** Unpacks the files that have a reader, a few kilobytes at a time, until they end or `hasEnough`. */
export function* readParts(
  bytes: Uint8Array,
  readerOf: (path: string) => PartReader | undefined,
  hasEnough: () => boolean = () => false,
): Work<void> {
  const waiting: (() => void)[] = [];
  let [unpacked, unfinished] = [0, 0];
  const archive = new Unzip((file) => {
    const reader = readerOf(file.name.toLowerCase().replace(/\\/g, "/"));
    if (!reader) return;
    const take = xmlInto(reader);
    unfinished++;
    file.ondata = (error, data, isLast) => {
      if (error) throw error;
      // The directory may have lied.
      checkUnpacked((unpacked += data.length));
      for (let at = 0; at < data.length; at += XML_PIECE)
        waiting.push(() => take(data.subarray(at, at + XML_PIECE), false));
      if (!isLast) return;
      waiting.push(() => take(new Uint8Array(), true));
      unfinished--;
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (let at = 0; at < bytes.length; at += PACKED_PIECE) {
    archive.push(bytes.subarray(at, at + PACKED_PIECE), at + PACKED_PIECE >= bytes.length);
    yield at / bytes.length;
    for (const parse of waiting.splice(0)) {
      parse();
      if (hasEnough()) return;
      yield;
    }
  }
  if (unfinished > 0) refuse("csvUnreadable");
}
