import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';
import uuid from 'react-native-uuid';
import {nullIfCancelled} from './phone/dialogs';
import {
  createWriter,
  OUTBOX,
  parentOf,
  removeIfPresent,
  urlOf,
} from './phone/disk';
import {safeFileName} from './safeFileName';
import {explainFullDisk} from './storageRules';
import type {Outgoing} from './types';

const writeToOutbox = async (file: Outgoing): Promise<string> => {
  const path = `${OUTBOX}/${uuid.v4()}/${safeFileName(file.name)}`;
  try {
    const writer = await createWriter(path);
    await file.write(writer.append);
    await writer.close();
  } catch (error) {
    await removeIfPresent(parentOf(path));
    throw error;
  }
  return path;
};

/** False if the user cancels. */
export const saveFile = async (file: Outgoing): Promise<boolean> => {
  const path = await writeToOutbox(file);
  const saved = await saveDocuments({
    sourceUris: [urlOf(path)],
    fileName: safeFileName(file.name),
    mimeType: file.mimeType,
    copy: true,
  })
    .catch(nullIfCancelled)
    .finally(() => removeIfPresent(parentOf(path)));
  if (saved?.[0].error) {
    explainFullDisk(new Error(`The file was not saved: ${saved[0].error}`));
  }
  return saved !== null;
};

/** The receiving app may read the file later, so it stays until the next start. */
export const shareFile = async (file: Outgoing): Promise<void> => {
  const url = urlOf(await writeToOutbox(file));
  await Share.open({url, type: file.mimeType, failOnCancel: false});
};
