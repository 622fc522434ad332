const LONG_SIDE = 1600;

export const JPEG_QUALITY = 0.8;

/** The size at which a photo is kept. A small one is never enlarged. */
export function keptSize({ width, height }) {
  const scale = Math.min(1, LONG_SIDE / Math.max(width, height));
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
