/** Reports the present state first. */
export const watchConnection = (
  onChange: (online: boolean) => void,
): (() => void) => {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
};
