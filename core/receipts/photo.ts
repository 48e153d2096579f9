export const PHOTO_LONG_EDGE = 1600;
export const PHOTO_QUALITY = 0.7;
export const PHOTO_MAX_BYTES = 2_000_000;

export interface Size {
  width: number;
  height: number;
}

/** Returns `size` scaled down so that its longer side is `longEdge` pixels. A smaller size is unchanged. */
export function limitLongEdge({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
