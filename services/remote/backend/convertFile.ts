import type {
  ConversionProgress,
  ConversionReport,
} from '../../../models/backend';
import type {ByteSource} from '../../../models/bytes';
import type {PickedFile} from '../../device/types';
import {assertFileSize, MAX_FILE_BYTES} from '../../../utils/limits';
import {memoryFile} from '../../formats/memoryFile';
import {pause, waitingOutRateLimit, type Send} from './request';

const TRANSFER_TIMEOUT_MS = 30 * 60 * 1000;
const FIRST_POLL_MS = 100;
const SLOWEST_POLL_MS = 1000;

type Upload = Pick<PickedFile, 'name' | 'size' | 'formPart'>;

type ConvertedFile = ByteSource & Pick<ConversionReport, 'notes' | 'origin'>;

export const convertFileWith =
  (send: Send) =>
  async (
    file: Upload,
    onProgress: (job: ConversionProgress) => void,
    signal: AbortSignal,
  ): Promise<ConvertedFile> => {
    assertFileSize(file.name, file.size);
    const form = new FormData();
    form.append('file', file.formPart as Blob);

    let isUploading = true;
    const onUploadProgress = ({progress = 0}) => {
      // Axios throttles these, so the last may come after the reply.
      if (isUploading) {
        onProgress({id: null, status: 'uploading', uploaded: progress});
      }
    };
    onUploadProgress({});
    const {id} = await send<{id: string}>({
      method: 'post',
      url: '/convert',
      data: form,
      // Android refuses a form under the type that axios would give it.
      headers: {'Content-Type': 'multipart/form-data'},
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress,
      signal,
    }).finally(() => {
      isUploading = false;
    });
    onProgress({id, status: 'queued', uploaded: 1});

    for (let waitMs = FIRST_POLL_MS; ; waitMs *= 1.2) {
      await pause(Math.min(waitMs, SLOWEST_POLL_MS), signal);
      const {status, url, error, notes, origin} = await waitingOutRateLimit(
        () => send<ConversionReport>({url: `/convert/${id}`, signal}),
        signal,
      );
      onProgress({id, status, uploaded: 1});
      if (status === 'failed') {
        throw new Error(error ?? 'The conversion failed.');
      }
      if (url) {
        const bytes = await send<ArrayBuffer>({
          url,
          responseType: 'arraybuffer',
          maxContentLength: MAX_FILE_BYTES,
          timeout: TRANSFER_TIMEOUT_MS,
          signal,
        });
        const name = `${file.name.replace(/\.\w+$/, '')}.geojson`;
        return {...memoryFile(name, new Uint8Array(bytes)), notes, origin};
      }
    }
  };
