import type { Size } from './photo';

// The 'worklet' directives let the gesture handlers call these functions on the UI thread.

export const MAX_ZOOM = 6;

/** A position relative to the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The offset of the photo's centre, and its scale relative to the size that fits the viewport. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  photo: Size;
}

export const FITTED_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  'worklet';
  const limit = (photoLength - viewportLength) / 2;
  return limit <= 0 ? 0 : Math.min(limit, Math.max(-limit, offset));
}

/** Moves `zoom` by `delta`, stopping where an edge of the photo would enter the viewport. */
export function applyPan({ x, y, scale }: Zoom, delta: Point, { viewport, photo }: ZoomLayout): Zoom {
  'worklet';
  const pointsPerPixel = scale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return {
    x: clampOffset(x + delta.x, photo.width * pointsPerPixel, viewport.width),
    y: clampOffset(y + delta.y, photo.height * pointsPerPixel, viewport.height),
    scale,
  };
}

/** Multiplies the scale of `zoom` by `factor`, keeping the pixel under `focus` in position. */
export function applyZoom(zoom: Zoom, factor: number, focus: Point, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = Math.min(MAX_ZOOM, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const delta = { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth };
  return applyPan({ ...zoom, scale }, delta, layout);
}
