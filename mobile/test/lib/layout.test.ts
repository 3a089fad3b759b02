import * as fc from 'fast-check';
import { hotspotPaths, isPlaced, plotAt, spotOf } from '@/lib/layout/hotspots';
import { fitImage, moveViewport, onScreen, WHOLE } from '@/lib/layout/viewport';

const FRAME = { width: 400, height: 600 };
const STILL = { x: 0, y: 0 };
const IMAGE = fitImage({ width: 2000, height: 1000 }, FRAME);
const plot = (hotspotX, hotspotY, status = 'available') => ({ hotspotX, hotspotY, status });

test('a drawing is fitted whole, in the middle', () => {
  expect(IMAGE).toEqual({ x: 0, y: 200, width: 400, height: 200 });
});

test('a zoom keeps the point under the fingers still', () => {
  const focus = { x: 100, y: 300 };
  const view = moveViewport(WHOLE, IMAGE, FRAME, 4, focus, STILL);
  expect(spotOf(plot(0.25, 0.5), onScreen(IMAGE, view))).toEqual(focus);
});

test('after any gestures, the drawing fills the frame or is centred in it', () => {
  const point = fc.record({ x: fc.integer({ min: -900, max: 900 }), y: fc.integer({ min: -900, max: 900 }) });
  const side = fc.integer({ min: 50, max: 4096 });
  const gestures = fc.array(fc.tuple(fc.double({ min: 0.1, max: 9, noNaN: true }), point, point));
  fc.assert(
    fc.property(side, side, gestures, (width, height, steps) => {
      const image = fitImage({ width, height }, FRAME);
      const view = steps.reduce((last, step) => moveViewport(last, image, FRAME, ...step), WHOLE);
      const shown = onScreen(image, view);
      expect(view.scale >= 1 && view.scale <= 24).toBe(true);
      for (const [start, length] of [
        ['x', 'width'],
        ['y', 'height'],
      ]) {
        const gaps = [shown[start], FRAME[length] - shown[start] - shown[length]];
        if (Math.max(...gaps) > 0.001) expect(gaps[0]).toBeCloseTo(gaps[1]);
      }
    }),
    { seed: 7 },
  );
});

test("a tap takes the nearest plot within a thumb's reach", () => {
  const plots = [plot(0.25, 0.5), plot(0.3, 0.5)];
  expect(plotAt(plots, IMAGE, { x: 108, y: 300 })).toBe(plots[0]);
  expect(plotAt(plots, IMAGE, { x: 112, y: 300 })).toBe(plots[1]);
  expect(plotAt(plots, IMAGE, { x: 112, y: 340 })).toBeUndefined();
});

test("a hotspot at the drawing's corner is placed", () => {
  expect([plot(0, 0), plot(null, null)].map(isPlaced)).toEqual([true, false]);
});

test('5,000 hotspots are bare dots from afar, and close up only those in view, each with its letter', () => {
  const plots = Array.from({ length: 5_000 }, (_, at) =>
    plot((at % 100) / 100, Math.floor(at / 100) / 50, at % 2 ? 'sold' : 'blocked'),
  );
  const counts = (view) =>
    Object.values(hotspotPaths(plots, 'sold', onScreen(IMAGE, view), FRAME)).map(
      (path) => path.split('M').length - 1,
    );
  expect(counts(WHOLE)).toEqual([2_500, 0]);
  const [dots, letters] = counts(moveViewport(WHOLE, IMAGE, FRAME, 20, { x: 200, y: 300 }, STILL));
  expect(dots > 0 && dots < 50).toBe(true);
  expect(letters).toBe(dots);
});
