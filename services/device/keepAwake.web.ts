// A browser may refuse, as on a low battery; the screen then dims as usual.
const requestLock = async () =>
  navigator.wakeLock?.request('screen').catch(() => undefined);

export const keepAwake = (): (() => void) => {
  let lock = requestLock();
  // The browser drops the lock whenever the page is hidden.
  const renew = () => {
    if (!document.hidden) {
      lock = requestLock();
    }
  };
  document.addEventListener('visibilitychange', renew);
  return () => {
    document.removeEventListener('visibilitychange', renew);
    lock.then(held => held?.release());
  };
};
