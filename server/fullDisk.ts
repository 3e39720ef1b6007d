export const DISK_FULL =
  "The server's disk is full. Try again later, or with less data.";

export const isDiskFull = (error: unknown): boolean =>
  /^(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_SHMSIZE)$/.test(Object(error).code);
