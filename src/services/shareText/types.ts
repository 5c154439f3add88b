/** Android says "shared" once the sheet has opened. "copied" is a browser with no share sheet. */
export type ShareOutcome = "shared" | "cancelled" | "copied";

export interface TextSharer {
  /** `title` becomes the subject in a mail app. */
  share(text: string, title: string): Promise<ShareOutcome>;
}
