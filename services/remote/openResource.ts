import {Buffer} from 'buffer';
import type {ByteSource} from '../../models/bytes';
import type {Resource} from '../../models/catalog';
import type {RequestContext, ServiceOffer} from '../../models/service';
import {memoryFile} from '../formats/memoryFile';
import {describeService} from './describeService';
import {DOWNLOAD, fetchBytes, throwIfNoData} from './request';

export type OpenedResource =
  | {type: 'offer'; offer: ServiceOffer}
  | {type: 'file'; file: ByteSource; url: string | null};

const HEAD_BYTES = 8192;

const download = async (url: string, context: RequestContext) => {
  const bytes = await fetchBytes(url, context, DOWNLOAD);
  throwIfNoData(Buffer.from(bytes.subarray(0, HEAD_BYTES)).toString());
  return bytes;
};

export const openResource = async (
  resource: Resource,
  context: RequestContext,
): Promise<OpenedResource> => {
  switch (resource.type) {
    case 'service': {
      const {service, url} = resource;
      const offer = await describeService(service, url, context, resource);
      return {type: 'offer', offer};
    }
    case 'socrataRows': {
      const {describeRows} = await import('./portals/socrataRows');
      const offer = await describeRows(
        resource.url,
        resource.datasetId,
        context,
      );
      return {type: 'offer', offer};
    }
    case 'download': {
      const {url, fileName} = resource;
      return {
        type: 'file',
        file: memoryFile(fileName, await download(url, context)),
        url,
      };
    }
    case 'inline': {
      const bytes = Buffer.from(resource.text);
      return {
        type: 'file',
        file: memoryFile(resource.fileName, bytes),
        url: null,
      };
    }
  }
};
