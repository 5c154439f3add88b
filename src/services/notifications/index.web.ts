import type { Notifier } from "./types";

const unsupported = (): Promise<never> => Promise.reject(new Error("A browser has no daily notifications"));

/** A page cannot schedule anything for a time when it is closed, so in a browser the alerts are on Today only. */
export const notifier: Notifier = {
  permission: async () => "unsupported",
  askPermission: async () => "unsupported",
  openSettings: unsupported,
  schedule: unsupported,
  cancel: async () => undefined,
  onTap: () => () => undefined,
};
