import { waitForFileSystem } from './browser-file-system';

const LOCK_NAME = 'databases';
/** Delays `onWaiting`, because a reloaded page can request the lock just before the previous page releases it. */
const WAITING_DELAY_MILLISECONDS = 400;

let lockAcquired: Promise<void> | undefined;

/** Resolves when no other tab holds the lock, and keeps it until this page closes. */
function acquireTabLock(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const waitingTimer = setTimeout(onWaiting, WAITING_DELAY_MILLISECONDS);
    navigator.locks
      .request(LOCK_NAME, () => {
        clearTimeout(waitingTimer);
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}

export async function claimStorage(onWaiting: () => void): Promise<void> {
  lockAcquired ??= acquireTabLock(onWaiting);
  await lockAcquired;
  void navigator.storage.persist();
  await waitForFileSystem();
}
