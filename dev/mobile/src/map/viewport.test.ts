import { expect, it } from 'vitest';
import { getFrame, panViewport, toViewPixels, zoomViewport } from './viewport.ts';

const SIZE = { width: 400, height: 800 };
const VIEWPORT = { x: 0, y: 0, zoom: 15, focusX: 200, focusY: 250 };

it('moves the content by the pan offset', () => {
  const viewport = panViewport(VIEWPORT, { x: 30, y: -50 });

  expect(toViewPixels({ x: 0, y: 0 }, viewport)).toEqual({ x: 230, y: 200 });
});

it('keeps the content under the pivot in position while zooming', () => {
  const point = { x: 300, y: -400 };
  const pivot = toViewPixels(point, VIEWPORT);

  const pixel = toViewPixels(point, zoomViewport(VIEWPORT, 1.5, pivot));

  expect(pixel).toEqual({ x: expect.closeTo(pivot.x), y: expect.closeTo(pivot.y) });
});

it('limits the zoom to 18', () => {
  expect(zoomViewport(VIEWPORT, 10, { x: 0, y: 0 }).zoom).toBe(18);
});

it('extends the frame beyond the view to the grid', () => {
  expect(getFrame(VIEWPORT, SIZE)).toEqual({
    zoom: 15,
    left: -384,
    top: -384,
    width: 768,
    height: 1024,
  });
});

it('reuses the frame after a small pan', () => {
  const viewport = panViewport(VIEWPORT, { x: 5, y: 20 });

  expect(getFrame(viewport, SIZE)).toEqual(getFrame(VIEWPORT, SIZE));
});
