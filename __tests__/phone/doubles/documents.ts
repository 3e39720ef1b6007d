import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {jest} from '@jest/globals';
import type {
  DocumentPickerResponse,
  KeepLocalCopyOptions,
  KeepLocalCopyResponse,
  SaveDocumentsOptions,
  SaveDocumentsResponse,
} from '@react-native-documents/picker';
import type {generatePDF} from 'react-native-html-to-pdf';
import type {ShareOptions} from 'react-native-share';
import type {CaptureOptions} from 'react-native-view-shot';
import {cachesFolder, sandbox} from './fs';
import {onAndroid} from './runtime';

type Picked = Pick<DocumentPickerResponse, 'uri' | 'name' | 'size'>;

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const writeNew = (parent: string, name: string, data: string | Uint8Array) => {
  const file = path.join(parent, randomUUID(), name);
  fs.mkdirSync(path.dirname(file));
  fs.writeFileSync(file, data);
  return file;
};

const readUrl = (url: string) => {
  const file = fileURLToPath(url);
  return {name: path.basename(file), bytes: fs.readFileSync(file)};
};

export const cancellation = () =>
  Object.assign(new Error('user canceled the document picker'), {
    code: 'OPERATION_CANCELED',
  });

const picks: Picked[] = [];

/** What the user picks next. With nothing chosen, the picker is cancelled. */
export const chooseFile = (
  name: string,
  data: string | Uint8Array,
  size: number | null = Buffer.byteLength(data),
): void => {
  picks.push({
    uri: pathToFileURL(writeNew(sandbox, name, data)).href,
    name,
    size,
  });
};

export const savedFiles: ReturnType<typeof readUrl>[] = [];
export const sharedFiles: ReturnType<typeof readUrl>[] = [];

/** A picture in the form that a snapshot was asked for. */
export const picture = (form: CaptureOptions['result'] = 'tmpfile'): string => {
  if (form === 'tmpfile') {
    return pathToFileURL(
      writeNew(sandbox, 'shot.png', Buffer.from(ONE_PIXEL_PNG, 'base64')),
    ).href;
  }
  return (form === 'data-uri' ? 'data:image/png;base64,' : '') + ONE_PIXEL_PNG;
};

export const modules = {
  RNDocumentPicker: {
    pick: async () => [picks.shift() ?? (await Promise.reject(cancellation()))],
    keepLocalCopy: jest.fn(
      async ({
        files: [{uri, fileName}],
      }: KeepLocalCopyOptions): Promise<KeepLocalCopyResponse> => {
        const copy = writeNew(cachesFolder, fileName, readUrl(uri).bytes);
        return [
          {
            status: 'success',
            sourceUri: uri,
            localUri: pathToFileURL(copy).href,
          },
        ];
      },
    ),
    saveDocument: async (options: SaveDocumentsOptions) => options,
    writeDocuments: jest.fn(
      async ({
        sourceUris: [uri],
      }: SaveDocumentsOptions): Promise<SaveDocumentsResponse[]> => {
        const file = readUrl(uri);
        savedFiles.push(file);
        return [{uri, name: file.name, error: null}];
      },
    ),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async (url: string) => url.startsWith('data:'),
    open: jest.fn(async ({url = '', urls = [url]}: ShareOptions) => {
      if (onAndroid() && !fileURLToPath(urls[0]).startsWith(cachesFolder)) {
        throw new Error('Failed to find configured root');
      }
      sharedFiles.push(readUrl(urls[0]));
      return {success: true, message: ''};
    }),
  },
  HtmlToPdf: {
    convert: jest.fn<typeof generatePDF>(async ({html, base64}) => {
      const pdf = Buffer.from(`%PDF-1.4\n${html}`);
      return {
        filePath: writeNew(sandbox, 'print.pdf', pdf),
        base64: base64 ? pdf.toString('base64') : '',
      };
    }),
  },
  RNViewShot: {
    captureRef: jest.fn(async (_view: number, {result}: CaptureOptions) =>
      picture(result),
    ),
    releaseCapture: () => {},
  },
};
