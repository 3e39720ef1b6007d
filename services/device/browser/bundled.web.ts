export const fetchBundled = async (assetPath: string): Promise<Blob> => {
  const response = await fetch(`/bundled/${assetPath}`).catch(() => null);
  if (!response?.ok) {
    throw new Error(
      `Part of the app ("${assetPath}") did not load. Reload the page.`,
    );
  }
  return response.blob();
};
