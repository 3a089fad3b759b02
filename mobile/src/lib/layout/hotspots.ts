import type { Plot, Status } from '@plot/domain';
import type { Point, Rect, Size } from './viewport';

export type PlacedPlot = Plot & { hotspotX: number; hotspotY: number };

const LETTERED_FROM = 6;
const REACH = 26;

export const isPlaced = (plot: Plot): plot is PlacedPlot => plot.hotspotX !== null && plot.hotspotY !== null;

export const spotOf = ({ hotspotX, hotspotY }: PlacedPlot, image: Rect): Point => ({
  x: image.x + hotspotX * image.width,
  y: image.y + hotspotY * image.height,
});

/** Grows with the room that each plot has on screen, so that dots never run into one another. */
export function dotRadius(count: number, image: Size): number {
  return Math.min(12, Math.max(1.5, 0.17 * Math.sqrt((image.width * image.height) / count)));
}

// A, B and S as strokes in a box from -1 to 1, so that thousands of letters are still three paths.
const LETTERS: Record<Status, [command: string, ...steps: number[]][]> = {
  available: [
    ['m', -0.8, 1],
    ['l', 0.8, -2, 0.8, 2],
    ['m', -1.3, -0.6],
    ['h', 1],
  ],
  blocked: [
    ['m', -0.6, 0],
    ['h', 0.7],
    ['c', 0.8, 0, 0.8, 1, 0, 1],
    ['h', -0.7],
    ['v', -2],
    ['h', 0.6],
    ['c', 0.75, 0, 0.75, 1, 0, 1],
  ],
  sold: [
    ['m', 0.6, -0.7],
    ['c', -0.4, -0.7, -2, 0.1, -0.6, 0.7],
    ['s', -0.2, 1.4, -0.65, 0.7],
  ],
};

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** The dots of one status that are in the frame as one path, and their letters as another once they fit. */
export function hotspotPaths(
  plots: readonly PlacedPlot[],
  status: Status,
  image: Rect,
  frame: Size,
): { dots: string; letters: string } {
  const radius = tenths(dotRadius(plots.length, image));
  const circle = `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  const letter = LETTERS[status]
    .map(([command, ...steps]) => command + steps.map((step) => tenths(step * radius * 0.46)).join(' '))
    .join('');
  let dots = '';
  let letters = '';
  for (const plot of plots) {
    if (plot.status !== status) continue;
    const { x, y } = spotOf(plot, image);
    if (x < -radius || y < -radius || x > frame.width + radius || y > frame.height + radius) continue;
    const centre = `M${tenths(x)} ${tenths(y)}`;
    dots += centre + circle;
    if (radius >= LETTERED_FROM) letters += centre + letter;
  }
  return { dots, letters };
}

/** The plot nearest to a tap, if one is within a thumb's reach. */
export function plotAt(plots: readonly PlacedPlot[], image: Rect, tap: Point): PlacedPlot | undefined {
  let nearest: PlacedPlot | undefined;
  let least = REACH;
  for (const plot of plots) {
    const { x, y } = spotOf(plot, image);
    const distance = Math.hypot(x - tap.x, y - tap.y);
    if (distance < least) [nearest, least] = [plot, distance];
  }
  return nearest;
}
