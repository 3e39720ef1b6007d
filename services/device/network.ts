import NetInfo from '@react-native-community/netinfo';

// Left alone, the library tests the connection against a Google server.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Reports the present state first. */
export const watchConnection = (
  onChange: (online: boolean) => void,
): (() => void) => {
  let last: boolean | undefined;
  return NetInfo.addEventListener(({isConnected, type}) => {
    const online = isConnected !== false || type === 'unknown';
    if (online !== last) {
      last = online;
      onChange(online);
    }
  });
};
