import iconv from 'iconv-lite';
import {memoryFile} from '../../../services/formats/memoryFile';
import {decodeText, openText} from '../../../services/text/decodeText';
import {
  childNamed,
  descendantsNamed,
  parseXml,
  textOf,
} from '../../../services/text/xml';

const readInChunks = async bytes => {
  const reader = openText(memoryFile('a', bytes));
  let text = '';
  for (let chunk; (chunk = await reader.next()) !== null;) {
    text += chunk;
  }
  return text;
};

const PROSE =
  'the state of the nation and the things that they are doing in the ';

test.each([
  ['utf-8', 'nothing', ''],
  ['utf-8', 'one accent in English prose', `${PROSE}café ${PROSE}`],
  ['utf-8', 'an accent at the very end', `${PROSE}café`],
  [
    'utf-8',
    'a stray zero long before an accent',
    `name\0${PROSE.repeat(30)}café`,
  ],
  [
    'utf-8',
    'a first accent that two chunks share',
    `${'a'.repeat(65535)}€ and more`,
  ],
  [
    'windows-1252',
    'accents only after the first chunk',
    `${'1,2,a\n'.repeat(20000)}3,4,Café de la Gare – 5 €\n`,
  ],
  [
    'windows-1252',
    'one accent among numbers',
    'lat,lon,name\n47.3769,8.5417,Zürich\n',
  ],
  [
    'windows-1251',
    'Russian',
    'город,описание\nМосква,столица России и самый большой город страны\n',
  ],
  [
    'shift_jis',
    'Japanese',
    '名前,説明\n東京,これは日本の首都についてのデータです\n',
  ],
  ['utf-16le', 'no byte order mark', 'name,lat,lon\nZürich,47,8\n'],
  ['utf-16', 'a byte order mark', 'name\n東京\n'.repeat(9000)],
])('decodes %s with %s', async (encoding, _, text) => {
  const bytes = iconv.encode(text, encoding);
  expect(decodeText(bytes)).toBe(text);
  expect(await readInChunks(bytes)).toBe(text);
});

test('parses XML with a DOCTYPE, undeclared prefixes and a bare ampersand', () => {
  const root = parseXml(`
    <?xml version="1.0"?><!DOCTYPE a [<!ELEMENT b EMPTY>]>
    <a xsi:type="x"><ows:Title> R & D </ows:Title><b><Title>Inner</Title></b></a>`);
  expect(textOf(childNamed(root, 'Title'))).toBe('R & D');
  expect(descendantsNamed(root, 'Title').map(textOf)).toEqual([
    'R & D',
    'Inner',
  ]);
});

test('expands no entity that a DOCTYPE defines', () => {
  expect(textOf(parseXml('<!DOCTYPE a [<!ENTITY e "big">]><a>&e;</a>'))).toBe(
    '&e;',
  );
});

test.each(['', 'Not found', '<a><b></a>', '<a><b>'])(
  'refuses the XML %j',
  text => {
    expect(() => parseXml(text)).toThrow('The XML is damaged');
  },
);
