let wanted = false;

/** Asks the backup screen to start at once. It is no parameter of the route, which any app could open by a link. */
export const backupRequest = {
  make(): void {
    wanted = true;
  },
  take(): boolean {
    const was = wanted;
    wanted = false;
    return was;
  },
};
