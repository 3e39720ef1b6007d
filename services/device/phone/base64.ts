import {fromByteArray} from 'base64-js';

// Hermes has it, but React Native's types do not say so.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

export {toByteArray as fromBase64} from 'base64-js';

export const toBytes = (data: string | Uint8Array): Uint8Array =>
  typeof data === 'string' ? new TextEncoder().encode(data) : data;

/** Bytes cross to the native modules in this form. */
export const toBase64 = (data: string | Uint8Array): string =>
  fromByteArray(toBytes(data));
