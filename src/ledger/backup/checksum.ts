import type { Digest } from "./format";

const PIECE_LENGTH = 250_000;

/** A chain of digests over pieces of whole lines. It is the same however the lines arrive, and whatever ended them. */
export class Checksum {
  private chain = "";
  private piece: string[] = [];
  private length = 0;

  constructor(private readonly digest: Digest) {}

  async add(lines: readonly string[]): Promise<void> {
    for (const line of lines) {
      this.piece.push(line);
      this.length += line.length;
      if (this.length >= PIECE_LENGTH) await this.seal();
    }
  }

  /** Ends the current piece, and gives the checksum of all lines so far. */
  async seal(): Promise<string> {
    this.chain = await this.digest(`${this.chain}\n${this.piece.join("\n")}`);
    this.piece = [];
    this.length = 0;
    return this.chain;
  }
}
