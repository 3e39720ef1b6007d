const MB = 1024 * 1024;

/** Also the most that an archive may unpack to. */
export const MAX_FILE_BYTES = 200 * MB;

/** The text of one feature, placemark, packet or row, which is parsed whole. */
export const MAX_FEATURE_BYTES = 32 * MB;

/** One track or route: over five days at a point a second. */
const MAX_TRACK_POINTS = 500_000;

/** Catalogs and tileset.json files, which are parsed whole. */
export const MAX_DOCUMENT_BYTES = 32 * MB;

/** JSON values, XML elements and geometry collections inside one another. */
export const MAX_NESTING = 100;

/** Columns of a table, and attribute names of a layer. */
const MAX_FIELDS = 2000;

export const assertFileSize = (
  name: string,
  size: number,
  limit = MAX_FILE_BYTES,
): void => {
  if (size > limit) {
    throw new Error(
      `${name} is ${Math.ceil(size / MB)} MB, and the limit is ${limit / MB} MB.`,
    );
  }
};

export const assertTrackLength = (points: number): void => {
  if (points > MAX_TRACK_POINTS) {
    throw new Error(
      `One track has more than ${MAX_TRACK_POINTS} points, the limit for a single feature.`,
    );
  }
};

export const assertFeatureSize = (size: number): void => {
  if (size > MAX_FEATURE_BYTES) {
    throw new Error(
      `One item in this file is larger than ${MAX_FEATURE_BYTES / MB} MB, the limit for a single feature.`,
    );
  }
};

export const assertNesting = (depth: number): void => {
  if (depth > MAX_NESTING) {
    throw new Error(`The data is nested more than ${MAX_NESTING} levels deep.`);
  }
};

export const assertFieldCount = (count: number): void => {
  if (count > MAX_FIELDS) {
    throw new Error(
      `The data has more than ${MAX_FIELDS} fields, the limit for a layer.`,
    );
  }
};
