import { withPageRule } from "./page";
import type { Printer } from "./types";

const FRAME_ID = "print-frame";

export const printer: Printer = {
  async sharePdf({ html, title, paper }) {
    // Some browsers print after print() has returned, so a frame stays until the next one replaces it.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement("iframe");
    frame.id = FRAME_ID;
    frame.sandbox.add("allow-same-origin", "allow-modals");
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
    frame.srcdoc = withPageRule(html, paper);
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
  },
};
