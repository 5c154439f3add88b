// All that the shelf needs only for a backup, a restore or a salvage.
export { faultsIn } from "../audit/names";
export { DamagedBooks } from "../audit/soundFile";
export { loadBackup } from "./load";
export { lossOf } from "./loss";
export { readHeader, unwrap } from "./read";
export { salvage } from "./salvage/salvage";
export { writeBackup } from "./write";
