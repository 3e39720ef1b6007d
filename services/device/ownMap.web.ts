/** Leaves a shared view. An embedded one stays, and the map gets a tab. */
export const openOwnMap = (): void => {
  window.open('/', window.top === window ? '_self' : '_blank');
};
