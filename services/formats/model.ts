import type {ByteSource} from '../../models/bytes';
import {decodeText} from '../text/decodeText';
import {fileDraft, oneLayer} from './drafts';
import {listOf, parseJson, recordOf, stringOf} from './json/values';
import {assertFileSize, MAX_DOCUMENT_BYTES} from '../../utils/limits';
import {viewOf} from './memoryFile';
import type {FormatReader} from './types';
import {readWholeText} from './wholeText';

const GLB_MAGIC = 0x676c5446;
const GLB_HEADER_BYTES = 20;

/** Null for a file that is no GLB. */
const glbJson = async (file: ByteSource): Promise<string | null> => {
  const header = viewOf(await file.read(0, GLB_HEADER_BYTES));
  if (header.getUint32(0) !== GLB_MAGIC) {
    return null;
  }
  if (file.size < GLB_HEADER_BYTES || file.size < header.getUint32(8, true)) {
    throw new Error(`${file.name} ends too soon: the file is incomplete.`);
  }
  const length = header.getUint32(12, true);
  assertFileSize(`The description in ${file.name}`, length, MAX_DOCUMENT_BYTES);
  return decodeText(await file.read(GLB_HEADER_BYTES, length));
};

export const readModel: FormatReader = async file => {
  const packed = await glbJson(file);
  const gltf = recordOf(parseJson(packed ?? (await readWholeText(file))));
  const {version, copyright} = recordOf(gltf.asset);
  if (!stringOf(version)?.startsWith('2.')) {
    throw new Error(`${file.name} is not a glTF 2.0 model.`);
  }
  const outside = [...listOf(gltf.buffers), ...listOf(gltf.images)]
    .map(resource => stringOf(recordOf(resource).uri))
    .find(uri => uri && !uri.startsWith('data:'));
  if (outside) {
    throw new Error(
      `${file.name} needs another file, ${outside.slice(0, 100)}. Save the model as one GLB file.`,
    );
  }
  const address = packed ? 'model.glb' : 'model.gltf';
  const draft = fileDraft(file, `glTF ${version}`, {
    kind: 'model3d',
    content: {type: 'model', address, position: null, heightM: 0, scale: 1},
    files: new Map([[address, file]]),
  });
  draft.facts.credit = stringOf(copyright);
  return oneLayer(draft);
};
