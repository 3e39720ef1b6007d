import {randomBytes} from 'node:crypto';

/** 128 random bits: knowing an id is the only permission there is. */
export const newId = (): string => randomBytes(16).toString('base64url');
