/** Only browsers open shared views. */
export const openOwnMap = (): void => {};
