const LOCK = 'databases';
/** A reloaded page may ask for the lock just before its former self lets go. */
const PATIENCE_MILLISECONDS = 400;

let claimed: Promise<void> | undefined;

/** Waits until no other tab has the databases, and then holds them until this page closes. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  claimed ??= new Promise((resolve, reject) => {
    const waiting = setTimeout(onWaiting, PATIENCE_MILLISECONDS);
    navigator.locks
      .request(LOCK, () => {
        clearTimeout(waiting);
        void navigator.storage.persist();
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
  return claimed;
}
