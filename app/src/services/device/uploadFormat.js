// Smaller uploads are misread in ways that still look like valid tickets.
const LONG_SIDE = 1600;

export const JPEG_QUALITY = 0.85;

export function uploadSize({ width, height }) {
  const scale = Math.min(1, LONG_SIDE / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
