import { FITTED_ZOOM, MAX_ZOOM, applyPan, applyZoom } from './zoom';

// The fitted photo is 300 x 400 points.
const LAYOUT = { viewport: { width: 300, height: 600 }, photo: { width: 1200, height: 1600 } };
const CENTRE = { x: 0, y: 0 };

test('zooming keeps the pixel under the focus in position', () => {
  const focus = { x: 60, y: -40 };
  const { x, y, scale } = applyZoom(FITTED_ZOOM, 3, focus, LAYOUT);
  expect({ x: x + focus.x * scale, y: y + focus.y * scale }).toEqual(focus);
});

test('zooming in stops at MAX_ZOOM', () => {
  expect(applyZoom(FITTED_ZOOM, 100, CENTRE, LAYOUT).scale).toBe(MAX_ZOOM);
});

test('zooming out stops at the fitted, centred photo', () => {
  expect(applyZoom({ x: 120, y: -80, scale: 2 }, 0.1, CENTRE, LAYOUT)).toEqual(FITTED_ZOOM);
});

test('panning stops at the edges of the photo', () => {
  expect(applyPan({ ...CENTRE, scale: 2 }, { x: 999, y: -999 }, LAYOUT)).toEqual({
    x: 150,
    y: -100,
    scale: 2,
  });
});

test('a photo stays centred on an axis where it is smaller than the viewport', () => {
  expect(applyPan({ ...CENTRE, scale: 1.25 }, { x: 0, y: 50 }, LAYOUT).y).toBe(0);
});
