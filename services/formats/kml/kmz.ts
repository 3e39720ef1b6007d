import {imageDimensionsFromData} from 'image-dimensions';
import type {Archive, ByteSource} from '../../../models/bytes';
import type {FeatureContent} from '../../../models/layer';
import {encodingNotes} from '../../text/decodeText';
import {featureLayer} from '../drafts';
import {isRelative, plainPath, resolvePath} from '../paths';
import type {FileContents, Signal} from '../types';
import {omitLink, readKmlDocument} from './document';

type Entry = Archive['entries'][number];

/** Enough to pass the metadata that a JPEG puts before its size. */
const IMAGE_HEAD_BYTES = 256 * 1024;

/** Reads the first of `documents`, and the others where links lead to them. */
export const kmzLayer = (
  file: ByteSource,
  archive: Archive,
  documents: Entry[],
  signal: Signal,
): FileContents => {
  // Files made on Windows are careless about case.
  const entries = new Map(
    archive.entries.map(entry => [plainPath(entry.path).toLowerCase(), entry]),
  );
  const entryAt = (from: Entry, href: string) =>
    [from.path, '']
      .map(base => entries.get(resolvePath(base, href).toLowerCase()))
      .find(entry => entry && isRelative(href));
  const size = documents.reduce((sum, entry) => sum + entry.size, 0);

  return featureLayer(
    {name: file.name, size},
    'KMZ',
    signal,
    async (flow, draft) => {
      const icons: NonNullable<FeatureContent['icons']> = {};
      const files = new Map<string, ByteSource>();

      const keepIcon = async (entry?: Entry): Promise<string | null> => {
        if (!entry) {
          return null;
        }
        const key = plainPath(entry.path);
        if (!icons[key]) {
          const source = await archive.open(entry.path);
          const image = imageDimensionsFromData(
            await source.read(0, IMAGE_HEAD_BYTES),
          );
          if (image?.type !== 'png' && image?.type !== 'jpeg') {
            return null;
          }
          const path = `icon-${files.size}.${image.type}`;
          files.set(path, source);
          icons[key] = {path, width: image.width, height: image.height};
        }
        return key;
      };

      // A set visits what is added to it on the way, and each document only once.
      const queue = new Set([documents[0]]);
      let done = 0;
      for (const entry of queue) {
        const document = await archive.open(entry.path);
        const links = await readKmlDocument(
          document,
          {
            ...flow,
            advance: share => flow.advance((done + share * entry.size) / size),
          },
          href => keepIcon(entryAt(entry, href)),
        );
        done += entry.size;
        draft.notes.push(...encodingNotes(document));
        for (const link of links) {
          const target = entryAt(entry, link.href);
          if (target && documents.includes(target)) {
            queue.add(target);
          } else {
            omitLink(flow, link);
          }
        }
      }
      documents
        .filter(entry => !queue.has(entry))
        .forEach(({path}) =>
          flow.omit(
            'KML files that the first one does not link to are not read',
            path,
          ),
        );
      if (files.size > 0) {
        draft.files = files;
        draft.content = {type: 'features', icons};
      }
    },
  );
};
