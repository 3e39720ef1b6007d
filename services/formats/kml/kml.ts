import {featureLayer} from '../drafts';
import type {FormatReader} from '../types';
import {omitLink, readKmlDocument} from './document';

export const readKml: FormatReader = async (file, {signal}) =>
  featureLayer(file, 'KML', signal, async flow => {
    const links = await readKmlDocument(file, flow, async () => null);
    links.forEach(link => omitLink(flow, link));
  });
