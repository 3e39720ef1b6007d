import {BackHandler} from 'react-native';

/** True if it dealt with the press. */
type Handler = () => boolean | null | undefined;

/**
 * Makes the browser's Back press BackHandler, which react-native-web lacks. As on
 * Android, the newest handler is asked first, and `lastResort` after them all.
 * Call the result whenever that one has something to go back from.
 *
 * The app has two history entries. It stays on "inside", so Back lands on "door".
 */
export const catchBrowserBack = (lastResort: Handler): (() => void) => {
  const handlers = new Set([lastResort]);
  let isReturning = false;

  const goInside = () => {
    // An embedded map leaves Back to the page around it.
    if (
      window.parent === window &&
      !isReturning &&
      history.state !== 'inside'
    ) {
      history.replaceState('door', '');
      history.pushState('inside', '');
    }
  };

  addEventListener('popstate', ({state}) => {
    isReturning = state === 'door';
    if (!isReturning) {
      return;
    }
    if ([...handlers].reverse().some(handle => handle())) {
      // Not a new entry: Chrome's Back skips a page that adds one with no touch.
      history.forward();
    } else {
      isReturning = false;
      history.back();
    }
  });

  BackHandler.addEventListener = (type, listener) => {
    const handler = () => listener({type, timeStamp: Date.now()});
    handlers.add(handler);
    goInside();
    return {remove: () => handlers.delete(handler)};
  };
  return goInside;
};
