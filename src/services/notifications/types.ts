/** `askable` may still show the system's question. After `blocked` only the phone's settings can allow it. */
export type AlertPermission = "granted" | "askable" | "blocked" | "unsupported";

export const ALERT_TARGETS = ["collections", "lowStock"] as const;
export type AlertTarget = (typeof ALERT_TARGETS)[number];

export interface DailyAlert {
  hour: number;
  title: string;
  body: string;
  /** What a tap opens. */
  target: AlertTarget;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

export interface Notifier {
  permission(): Promise<AlertPermission>;
  askPermission(channelName: string): Promise<AlertPermission>;
  openSettings(): Promise<void>;
  /** There is one alert, so this takes the place of the last. */
  schedule(alert: DailyAlert): Promise<void>;
  cancel(): Promise<void>;
  /** Also reports the tap that started the app. Gives the function that stops listening. */
  onTap(listener: (target: AlertTarget) => void): () => void;
}
