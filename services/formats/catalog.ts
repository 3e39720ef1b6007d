import type {FormatReader} from './types';
import {readWholeText} from './wholeText';

export const readCatalog: FormatReader = async file => ({
  type: 'catalog',
  text: await readWholeText(file),
});
