import fc from 'fast-check';
import { clampOffset, MAX_ZOOM_SCALE, scaleZoom } from './zoom-geometry';

const VIEWPORT = { width: 400, height: 800 };
const UNZOOMED = { scale: 1, x: 0, y: 0 };

test('zooming at the left edge keeps that edge in place', () => {
  expect(scaleZoom(UNZOOMED, 2, { x: 0, y: 400 }, VIEWPORT)).toEqual({ scale: 2, x: 200, y: 0 });
});

test('no pinch takes the scale out of its limits', () => {
  const property = fc.property(fc.double({ min: 0.001, max: 1000, noNaN: true }), (factor) => {
    const { scale } = scaleZoom(UNZOOMED, factor, { x: 0, y: 0 }, VIEWPORT);
    return scale >= 1 && scale <= MAX_ZOOM_SCALE;
  });

  fc.assert(property, { seed: 1 });
});

test('a zoomed photo moves only up to its edges', () => {
  expect(clampOffset({ scale: 3, x: 999, y: -999 }, 1, VIEWPORT)).toEqual({ scale: 3, x: 400, y: -200 });
});

test('a photo stays centered on an axis on which it fits', () => {
  expect(clampOffset({ scale: 2, x: 50, y: 50 }, 2, VIEWPORT)).toEqual({ scale: 2, x: 50, y: 0 });
});
