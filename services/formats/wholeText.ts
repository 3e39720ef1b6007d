import type {ByteSource} from '../../models/bytes';
import {decodeText} from '../text/decodeText';
import {assertFileSize, MAX_DOCUMENT_BYTES} from '../../utils/limits';

export const readWholeText = async (file: ByteSource): Promise<string> => {
  assertFileSize(file.name, file.size, MAX_DOCUMENT_BYTES);
  return decodeText(await file.read(0, file.size));
};
