// The build of pngjs that carries its own zlib, and so runs outside Node.
declare module 'pngjs/browser' {
  interface Bitmap {
    width: number;
    height: number;
    /** 8-bit RGBA. */
    data: Uint8Array;
  }

  export const PNG: {
    sync: {
      read(buffer: Uint8Array): Bitmap;
      write(
        bitmap: Bitmap,
        options: {
          filterType: number;
          deflateLevel: number;
          deflateStrategy: number;
        },
      ): Uint8Array;
    };
  };
}
