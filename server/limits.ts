export const MB = 1024 * 1024;

export const MAX_QUERY_LENGTH = 200;

export const MAX_SNAPSHOT_BYTES = MB;
export const SHARES_PER_MINUTE = 60;

export const UPLOADS_PER_MINUTE = 60;
export const MAX_RUNNING_JOBS = 2;
/** Uploading, queued and converting together. */
export const MAX_OPEN_JOBS = 20;
export const MAX_KEPT_RESULT_BYTES = 4096 * MB;

export const MAX_ZIP_ENTRIES = 5000;
export const MAX_UNPACKED_BYTES = 1024 * MB;
