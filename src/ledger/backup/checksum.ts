import type { Cryptography } from "./format";

const PIECE_LENGTH = 250_000;

/** A chain of digests over pieces of whole lines. It is the same however the lines arrive, and whatever ended them. */
export class Checksum {
  private chain = "";
  private piece: string[] = [];
  private length = 0;

  constructor(private readonly digest: Cryptography["digest"]) {}

  /** Takes whole lines, parted by single line feeds. They are never split up, since a phone pays for each string. */
  async add(lines: string): Promise<void> {
    for (let from = 0; from < lines.length;) {
      const to = this.fill(lines, from);
      this.piece.push(lines.slice(from, to));
      if (this.length >= PIECE_LENGTH) await this.seal();
      from = to + 1;
    }
  }

  /** Ends the current piece, and gives the checksum of all lines so far. */
  async seal(): Promise<string> {
    this.chain = await this.digest(`${this.chain}\n${this.piece.join("\n")}`);
    this.piece = [];
    this.length = 0;
    return this.chain;
  }

  /** Counts lines into the piece until it is full or they run out, and gives the end of the last. */
  private fill(lines: string, from: number): number {
    let { length } = this;
    let end = from - 1;
    while (length < PIECE_LENGTH && end < lines.length) {
      const start = end + 1;
      end = lines.indexOf("\n", start);
      if (end < 0) end = lines.length;
      length += end - start;
    }
    this.length = length;
    return end;
  }
}
