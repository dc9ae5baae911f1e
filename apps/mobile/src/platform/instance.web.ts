import { UserError } from '@ca/core/errors';

const LOCK = 'ca-planner-writer';

/** Two tabs would overwrite each other's pages. The lock is held until the tab closes; a second tab waits for it. */
export function becomeOnlyInstance(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    if (!isSecureContext)
      throw new UserError('Browsers encrypt only on https addresses and localhost. Open one of those.');
    // A reload waits a moment for its own earlier page, which is not worth a message.
    const notice = setTimeout(onWaiting, 500);
    const hold = () => {
      clearTimeout(notice);
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK, hold).catch(reject);
  });
}
