import type { Book } from "@/ledger/book";
import { deviceNote, setDeviceNote } from "@/ledger/business/deviceNotes";
import type { AlertPermission, Notifier } from "@/services/notifications/types";
import { dailyAlertOf } from "./dailyAlert";

/** A device note, since a backup restored on another phone must ask again. */
const ASKED = "alertsAsked";
/** Long enough for a save and the screen that follows it to be over. */
export const QUIET_MS = 3000;

/** Asks, and notes that it did, so that the app never brings the question up by itself again. */
export async function askForAlerts(
  book: Book,
  notifier: Notifier,
  channelName: string,
): Promise<AlertPermission> {
  await setDeviceNote(book, { name: ASKED, value: true });
  return notifier.askPermission(channelName);
}

export interface AlertKeeper {
  /** Looks at the book once things have gone quiet. Only a look that follows a save may ask for permission. */
  lookSoon(book: Book, cause: "opened" | "saved"): void;
  /** Does a look that is waiting at once, since timers stop in the background. */
  hurry(): Promise<void>;
  stop(): void;
}

/** Keeps the phone's one daily alert in step with the book. A save costs it nothing but resetting a timer. */
export function createAlertKeeper(notifier: Notifier, onFailure: () => void): AlertKeeper {
  let waiting: { book: Book; mayAsk: boolean } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let looking = Promise.resolve();
  /** What the phone holds, as JSON. Unknown at first. */
  let held: string | undefined;
  let failing = false;

  async function look(book: Book, mayAsk: boolean): Promise<void> {
    let permission = await notifier.permission();
    if (permission === "unsupported") return;
    const alert = permission === "blocked" ? null : await dailyAlertOf(book);
    if (alert && mayAsk && permission === "askable" && !(await deviceNote(book, ASKED))) {
      permission = await askForAlerts(book, notifier, alert.channelName);
    }
    const wanted = permission === "granted" ? alert : null;
    if (JSON.stringify(wanted) === held) return;
    await (wanted ? notifier.schedule(wanted) : notifier.cancel());
    held = JSON.stringify(wanted);
  }

  function run(isInFront: boolean): Promise<void> {
    clearTimeout(timer);
    if (!waiting) return looking;
    const { book, mayAsk } = waiting;
    waiting = null;
    looking = looking
      .then(() => look(book, mayAsk && isInFront))
      .then(
        () => {
          failing = false;
        },
        () => {
          // The next look tries again. Saying so once is enough.
          if (!failing) onFailure();
          failing = true;
        },
      );
    return looking;
  }

  return {
    lookSoon(book, cause) {
      waiting = { book, mayAsk: cause === "saved" || !!waiting?.mayAsk };
      clearTimeout(timer);
      timer = setTimeout(() => void run(true), QUIET_MS);
    },
    hurry: () => run(false),
    stop: () => clearTimeout(timer),
  };
}
