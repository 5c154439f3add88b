export { FollowUpNotes, FollowUpPills } from "./FollowUpPills";
export { FollowUpSection } from "./FollowUpSection";
export { PromiseRow } from "./PromiseRow";
export { CHANNEL_ICONS } from "./channelIcons";
