/** A browser hides how much room is left, and expo-sqlite fails to write there for no other reason. */
export const storageIsFull = (): boolean => true;
