/** The first line of Cesium's message that does not name the app's own copy of a file. */
export const causeOf = (fault: {message?: string}, ownOrigin: string): string =>
  String(fault.message ?? fault)
    .split('\n')
    .find(line => !line.includes(`${ownOrigin}/`)) ?? '';
