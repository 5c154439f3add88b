import { withPageRule, withStripRule } from "./page";
import type { Printer } from "./types";

const FRAME_ID = "print-frame";

async function print(html: string, title: string): Promise<void> {
  // Some browsers print after print() has returned, so a frame stays until the next one replaces it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });

  // The dialog suggests the tab's title as the file's name.
  const tabTitle = document.title;
  document.title = title;
  try {
    frame.contentWindow?.print();
  } finally {
    document.title = tabTitle;
  }
}

export const printer: Printer = {
  sharePdf: ({ html, title, paper }) => print(withPageRule(html, paper), title),
  printStrip: ({ html, title }, strip) => print(withStripRule(html, strip), title),
};
