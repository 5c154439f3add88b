export { AgingBar, BucketMark } from "./AgingBar";
export { Avatar } from "./Avatar";
export { HistoryEntryRow } from "./HistoryEntryRow";
export { recordRoute, useContactRoute, useRouteSide } from "./routes";
export { ShareButtons } from "./ShareButtons";
export { duePill, entryIcon, entryTitle, heldPill } from "./wording";
export { WriteOffOffer } from "./WriteOffOffer";
