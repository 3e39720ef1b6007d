const {PNG} = require('pngjs');

const channelsOf = hex => [1, 3, 5].map(at => parseInt(hex.substr(at, 2), 16));

exports.readPicture = bytes => {
  const {width, height, data} = PNG.sync.read(bytes);
  const channelsAt = (x, y) => [
    ...data.subarray((y * width + x) * 4).subarray(0, 3),
  ];
  return {
    width,
    height,
    colorAt: (x, y) =>
      `#${Buffer.from(channelsAt(Math.round(x), Math.round(y))).toString('hex')}`,
    /** How many pixels of an area have a colour, and where they lie. */
    find: (hex, {left = 0, top = 0, right = width, bottom = height} = {}) => {
      const wanted = channelsOf(hex);
      const found = {
        count: 0,
        left: Infinity,
        top: Infinity,
        right: 0,
        bottom: 0,
      };
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          const at = (y * width + x) * 4;
          if (
            wanted.every(
              (value, channel) => Math.abs(data[at + channel] - value) <= 12,
            )
          ) {
            found.count++;
            found.left = Math.min(found.left, x);
            found.top = Math.min(found.top, y);
            found.right = Math.max(found.right, x + 1);
            found.bottom = Math.max(found.bottom, y + 1);
          }
        }
      }
      return {
        ...found,
        x: (found.left + found.right) / 2,
        y: (found.top + found.bottom) / 2,
      };
    },
  };
};
