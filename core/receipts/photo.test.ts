import { limitLongEdge, PHOTO_LONG_EDGE } from './photo';

test.each([
  ['scales a landscape photo by its width', [4000, 3000], [1600, 1200]],
  ['scales a portrait photo by its height', [3024, 4032], [1200, 1600]],
  ['does not enlarge a small photo', [640, 480], [640, 480]],
  ['keeps at least one pixel on the short side', [2, 20_000], [1, 1600]],
])('limitLongEdge %s', (_title, [width, height], [expectedWidth, expectedHeight]) => {
  expect(limitLongEdge({ width, height }, PHOTO_LONG_EDGE)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
