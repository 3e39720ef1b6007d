// Hermes has these as native code, but React Native's types do not say so.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};
declare const atob: (base64: string) => string;
declare const btoa: (binary: string) => string;

const MOST_ARGUMENTS = 8192;

export const toBytes = (data: string | Uint8Array): Uint8Array =>
  typeof data === 'string' ? new TextEncoder().encode(data) : data;

/** Bytes cross to the native modules in this form. */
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

export const fromBase64 = (base64: string): Uint8Array => {
  const binary = atob(base64);
  const {length} = binary;
  const bytes = new Uint8Array(length);
  for (let at = 0; at < length; at++) {
    bytes[at] = binary.charCodeAt(at);
  }
  return bytes;
};
