import { PAGE_BYTES } from "@/database/open";
import type { ByteSource } from "@/database/sql";
import { unsigned, varint } from "./record";

// https://www.sqlite.org/fileformat2.html#b_tree_pages

/** A table with a rowid has its rows in the leaves. Other trees have them on every page. */
interface Kind {
  hasRowids: boolean;
  isLeaf: boolean;
}

const KINDS: Record<number, Kind | undefined> = {
  2: { hasRowids: false, isLeaf: false },
  5: { hasRowids: true, isLeaf: false },
  10: { hasRowids: false, isLeaf: true },
  13: { hasRowids: true, isLeaf: true },
};
const FILE_HEADER_BYTES = 100;
/** That of format 1. */
const FIRST_PAGE_BYTES = 4096;
const CHUNK_BYTES = 256 * 1024;
const CHUNKS_KEPT = 16;

export interface TreePage {
  number: number;
  hasRowids: boolean;
  /** Empty for a leaf. */
  children: number[];
  /** Where each row starts in `bytes`. */
  cells: number[];
  bytes: Uint8Array;
}

export interface Cell {
  rowid: number | null;
  record: Uint8Array;
  /** Its end lay on a page that is lost, and reads as zeros. */
  isCut: boolean;
}

/** An SQLite file read without SQLite, which gives up on a whole table at the first page that is damaged. */
export class Pages {
  private readonly chunks = new Map<number, Uint8Array>();

  private constructor(
    private readonly file: ByteSource,
    private readonly pageBytes: number,
    private readonly header: Uint8Array,
  ) {}

  static async of(file: ByteSource): Promise<Pages> {
    const start = await file.read(0, 16 * FIRST_PAGE_BYTES);
    const stated = unsigned(start, 16, 2);
    const isStated = stated >= 512 && Number.isInteger(Math.log2(stated));
    const smallPages = Array.from({ length: 64 }, (_, at) => KINDS[start[at * PAGE_BYTES] ?? 0]).filter(
      Boolean,
    );
    const likely = smallPages.length > 32 ? PAGE_BYTES : FIRST_PAGE_BYTES;
    return new Pages(file, isStated ? stated : likely, start.slice(0, FILE_HEADER_BYTES));
  }

  get count(): number {
    return Math.floor(this.file.size / this.pageBytes);
  }

  get statedVersion(): number {
    return unsigned(this.header, 60, 4);
  }

  /** They may still hold rows that were deleted. */
  async freePages(): Promise<Set<number>> {
    const free = new Set<number>();
    for (let trunk = unsigned(this.header, 32, 4); !free.has(trunk);) {
      const bytes = await this.bytesOf(trunk);
      // A list that leads into a tree is itself at fault.
      if (!bytes || KINDS[bytes[0] ?? 0]) break;
      free.add(trunk);
      const listed = Math.min(unsigned(bytes, 4, 4), this.pageBytes / 4 - 2);
      for (let at = 0; at < listed; at++) free.add(unsigned(bytes, 8 + 4 * at, 4));
      trunk = unsigned(bytes, 0, 4);
    }
    return free;
  }

  /** Undefined for a page that is no part of a tree, or no longer looks like one. */
  async tree(number: number): Promise<TreePage | undefined> {
    const bytes = await this.bytesOf(number);
    const start = number === 1 ? FILE_HEADER_BYTES : 0;
    const kind = KINDS[bytes?.[start] ?? 0];
    if (!bytes || !kind) return undefined;

    const { hasRowids, isLeaf } = kind;
    const places = this.placesOfCells(bytes, start, kind);
    const children = isLeaf ? [] : [...places, start + 8].map((place) => unsigned(bytes, place, 4));
    const cells = isLeaf ? places : hasRowids ? [] : places.map((place) => place + 4);
    return { number, hasRowids, children, cells, bytes };
  }

  /** Undefined when its stated length is impossible. */
  async cell({ bytes, hasRowids }: TreePage, place: number): Promise<Cell | undefined> {
    const [length, afterLength] = varint(bytes, place);
    const [rowid, from] = hasRowids ? varint(bytes, afterLength) : [null, afterLength];
    if (!(length > 0 && length < this.file.size)) return undefined;
    const local = this.localBytes(length, hasRowids);
    if (from + local > this.pageBytes) return undefined;
    if (local === length) return { rowid, record: bytes.subarray(from, from + local), isCut: false };

    const record = new Uint8Array(length);
    record.set(bytes.subarray(from, from + local));
    let next = unsigned(bytes, from + local, 4);
    for (let filled = local; filled < length; filled += this.pageBytes - 4) {
      const more = await this.bytesOf(next);
      if (!more?.some(Boolean)) return { rowid, record, isCut: true };
      record.set(more.subarray(4, 4 + length - filled), filled);
      next = unsigned(more, 0, 4);
    }
    return { rowid, record, isCut: false };
  }

  /**
   * A page lists its cells, and they also lie end to end up to its last byte. That corrects a list whose cells do not
   * account for the page.
   */
  private placesOfCells(bytes: Uint8Array, start: number, kind: Kind): number[] {
    const list = start + (kind.isLeaf ? 8 : 12);
    const length = Math.min(unsigned(bytes, start + 3, 2), this.pageBytes / 6);
    const listed = new Set(Array.from({ length }, (_, at) => unsigned(bytes, list + 2 * at, 2)));

    const inCells = [...listed].reduce((sum, place) => sum + this.cellBytes(bytes, place, kind), 0);
    if (inCells === this.bytesInUse(bytes, start)) return [...listed];

    const lying = new Set<number>();
    let gap = unsigned(bytes, start + 1, 2);
    let place = unsigned(bytes, start + 5, 2);
    while (place >= list && place < this.pageBytes) {
      const isKnown = (at: number): boolean => listed.has(at) || at === gap || at === this.pageBytes;
      // Up to three stray bytes may lie between two cells.
      place = [place, place + 1, place + 2, place + 3].find(isKnown) ?? place;
      if (place === gap)
        [place, gap] = [place + Math.max(4, unsigned(bytes, gap + 2, 2)), unsigned(bytes, gap, 2)];
      else if (place < this.pageBytes) {
        lying.add(place);
        place += this.cellBytes(bytes, place, kind);
      }
    }
    if (place !== this.pageBytes) return [...listed].filter((each) => each >= list && each < this.pageBytes);
    const unlisted = [...lying].filter((each) => !listed.has(each));
    const corrected = [...listed].flatMap((each) => (lying.has(each) ? each : (unlisted.pop() ?? [])));
    return [...corrected, ...unlisted.reverse()];
  }

  /** By the page's header: its content, less the gaps in that. */
  private bytesInUse(bytes: Uint8Array, start: number): number {
    let used = this.pageBytes - unsigned(bytes, start + 5, 2) - unsigned(bytes, start + 7, 1);
    for (
      let gap = unsigned(bytes, start + 1, 2), last = 0;
      gap > last;
      [last, gap] = [gap, unsigned(bytes, gap, 2)]
    )
      used -= unsigned(bytes, gap + 2, 2);
    return used;
  }

  private cellBytes(bytes: Uint8Array, place: number, { hasRowids, isLeaf }: Kind): number {
    const [length, afterLength] = varint(bytes, isLeaf ? place : place + 4);
    if (hasRowids && !isLeaf) return afterLength - place;
    const from = hasRowids ? varint(bytes, afterLength)[1] : afterLength;
    const local = this.localBytes(length, hasRowids);
    return Math.max(4, from + local + (local < length ? 4 : 0) - place);
  }

  /** How much of a record is on its own page. The rest follows on a chain of others. */
  private localBytes(length: number, hasRowids: boolean): number {
    const share = (parts: number): number => Math.floor(((this.pageBytes - 12) * parts) / 255) - 23;
    const most = hasRowids ? this.pageBytes - 35 : share(64);
    if (length <= most) return length;
    const filling = share(32) + ((length - share(32)) % (this.pageBytes - 4));
    return filling <= most ? filling : share(32);
  }

  private async bytesOf(number: number): Promise<Uint8Array | undefined> {
    if (!(number >= 1 && number <= this.count)) return undefined;
    const offset = (number - 1) * this.pageBytes;
    const within = offset % CHUNK_BYTES;
    const chunk = this.chunks.get(offset - within) ?? (await this.file.read(offset - within, CHUNK_BYTES));
    this.chunks.set(offset - within, chunk);
    const [oldest] = this.chunks.keys();
    if (this.chunks.size > CHUNKS_KEPT && oldest !== undefined) this.chunks.delete(oldest);
    return chunk.subarray(within, within + this.pageBytes);
  }
}
