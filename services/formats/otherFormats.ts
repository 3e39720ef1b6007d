import type {FileHead} from './fileHead';

/** The app has no reader for this file, and Convert does. */
export class NeedsConversion extends Error {
  constructor(fileName: string) {
    super(`${fileName} does not open here, but the Convert tab takes it.`);
  }
}

interface OtherFormat {
  endings: string;
  matches?(head: FileHead): boolean;
  /** What it is and what to do. Absent where Convert takes it. */
  advice?: string;
}

const GML_OR_GEORSS = /["']http:\/\/www\.(opengis\.net\/gml|georss\.org)/;
const TOPO_OR_ESRI_JSON =
  /"type"\s*:\s*"Topology"|"arcs"\s*:\s*\[|"geometryType"\s*:\s*"esri/;

const OTHER_FORMATS: OtherFormat[] = [
  {
    endings:
      'gml fgb topojson osm pbf dxf dgn mif shz gmt jml e00 sxf vfk gxt 000',
    matches: ({magic, text, xmlRoot, jsonKeys}) =>
      magic.startsWith('fgb\x03') ||
      xmlRoot === 'osm' ||
      (!/^(|kml|gpx)$|Capabilities$/.test(xmlRoot) &&
        GML_OR_GEORSS.test(text)) ||
      (jsonKeys.length > 0 &&
        !jsonKeys.some(key => key === 'Feature' || key === 'catalog') &&
        TOPO_OR_ESRI_JSON.test(text)),
  },
  {
    endings: 'xlsx xlsm xlsb ods numbers',
    // Many programs call a plain table .xls.
    matches: ({extension, text, xmlRoot}) =>
      extension === 'xls' && (!text || xmlRoot !== ''),
    advice: 'is a spreadsheet. Save it as CSV, and open that.',
  },
  {
    endings: 'fit tcx',
    matches: ({magic, xmlRoot}) =>
      magic.startsWith('.FIT', 8) || xmlRoot === 'TrainingCenterDatabase',
    advice:
      'is a fitness recording. Export it as GPX from the app that made it, and open that.',
  },
  {
    endings: 'tif tiff jp2 ecw sid img hgt nc',
    matches: ({magic, text}) =>
      /^(II[*+]\0|MM\0[*+])/.test(magic) || /^ncols\s+\d/i.test(text),
    advice:
      'is a raster image. Save it as a GeoPackage or MBTiles, with QGIS or gdal_translate, and open that.',
  },
  {
    endings: 'shp shx dbf prj',
    advice:
      'is one part of a shapefile. Zip the .shp with its .shx, .dbf and .prj, and open the zip.',
  },
  {
    endings: 'mid',
    matches: ({text}) => /^!table\s/i.test(text),
    advice:
      'is one part of a MapInfo dataset. Zip it with the other files of its name, and open the zip.',
  },
  {endings: 'dwg', advice: 'is a CAD drawing. Save it as DXF, and open that.'},
  {
    endings: '7z rar gz tgz tar bz2 xz',
    advice: 'is an archive. Unpack it, and open the file inside.',
  },
];

/** The error for a format that is known, and that no reader here takes. */
export const otherFormatError = (
  fileName: string,
  head: FileHead,
): Error | undefined => {
  const format = OTHER_FORMATS.find(
    ({endings, matches}) =>
      endings.split(' ').includes(head.extension) || matches?.(head),
  );
  return format?.advice
    ? new Error(`${fileName} ${format.advice}`)
    : format && new NeedsConversion(fileName);
};
