import { Paths } from "expo-file-system";

const NEARLY_FULL_BYTES = 50e6;

/** Asked after SQLite could not write a file or make one, for which it does not always give the reason. */
export const storageIsFull = (): boolean => Paths.availableDiskSpace < NEARLY_FULL_BYTES;
