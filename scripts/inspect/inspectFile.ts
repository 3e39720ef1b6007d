import type {ByteSource} from '../../models/bytes';
import {findZips} from '../../server/gazetteer';
import {readFile} from '../../services/formats/readFile';
import type {ReadContext} from '../../services/formats/types';
import {readWholeText} from '../../services/formats/wholeText';
import {
  countEntries,
  parseCatalog,
} from '../../services/remote/catalog/parseCatalog';
import {sublayersOfReply} from '../../services/remote/sublayersOfReply';
import {messageOf} from '../../utils/errors';
import {describeDrafts} from './describeDrafts';
import type {Report} from './describeDrafts';
import {withDiskFile} from './diskFile';

const lookUpZips = async (codes: string[]) => findZips(codes);

const describeFile = async (
  file: ByteSource,
  context: ReadContext,
): Promise<Report> => {
  const contents = await readFile(file, context);
  const openDatabase = () => context.openDatabase(file);
  switch (contents.type) {
    case 'layers':
      return describeDrafts(contents.drafts, openDatabase);
    case 'catalog':
      return {
        kind: 'catalog',
        entryCount: countEntries(
          parseCatalog(contents.text, file.name).entries,
        ),
      };
    case 'table': {
      const {preview, toDraft, suggested} = contents.table;
      const tools = {signal: context.signal, lookUpZips};
      const {placed, failed} = await preview(suggested, tools);
      return {
        ...(await describeDrafts([toDraft(suggested, tools)], openDatabase)),
        placed,
        failed,
      };
    }
  }
};

/** A file that no reader takes may be a saved reply of a map service. */
const describeReply = async (
  file: ByteSource,
  refusal: unknown,
): Promise<Report> => {
  const text = await readWholeText(file).catch(() => '');
  const sublayers = text ? sublayersOfReply(text) : null;
  if (!sublayers) {
    throw refusal;
  }
  return {kind: 'capabilities', sublayers};
};

export const inspectFile = (location: string): Promise<Report> =>
  withDiskFile(location, (file, context) =>
    describeFile(file, context).catch(refusal => describeReply(file, refusal)),
  ).catch(error => ({error: messageOf(error)}));
