export {toByteArray as fromBase64} from 'base64-js';

// Hermes has these as native code, but React Native's types do not say so.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};
declare const btoa: (binary: string) => string;

const MOST_ARGUMENTS = 8192;

export const toBytes = (data: string | Uint8Array): Uint8Array =>
  typeof data === 'string' ? new TextEncoder().encode(data) : data;

/**
 * Bytes cross to the native modules in this form. Without a JIT, btoa is eight
 * times as fast as base64-js.
 */
export const toBase64 = (data: string | Uint8Array): string => {
  const bytes = toBytes(data);
  const parts: string[] = [];
  for (let at = 0; at < bytes.length; at += MOST_ARGUMENTS) {
    parts.push(
      Reflect.apply(
        String.fromCharCode,
        null,
        bytes.subarray(at, at + MOST_ARGUMENTS),
      ),
    );
  }
  return btoa(parts.join(''));
};
