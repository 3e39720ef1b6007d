import type {Access, AccessKind} from './types';

const ACCESS: Record<PermissionState, Access> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

export const checkAccess = (kind: AccessKind): Promise<Access> =>
  navigator.permissions
    .query({name: kind === 'location' ? 'geolocation' : 'camera'})
    .then(
      ({state}) => ACCESS[state],
      // Not every browser will say; a request settles it.
      () => 'denied',
    );

// A page asks for access by using it. The timeout starts after the answer.
const requestLocation = (): Promise<Access> =>
  new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      error =>
        resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
      {timeout: 500, maximumAge: Infinity},
    ),
  );

const requestCamera = async (): Promise<Access> => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: {facingMode: 'environment'},
    });
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError'
      ? 'blocked'
      : 'off';
  }
};

export const requestAccess = (kind: AccessKind): Promise<Access> =>
  kind === 'location' ? requestLocation() : requestCamera();

/** A page cannot open the browser's settings. */
export const openAccessSettings = async (_access: Access): Promise<boolean> =>
  false;
