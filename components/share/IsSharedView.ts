import {createContext} from 'react';

/** True where a link opened the app, which then stores nothing. */
export const IsSharedView = createContext(false);
