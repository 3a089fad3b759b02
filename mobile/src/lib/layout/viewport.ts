export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Rect = Point & Size;

/** A point p of the unzoomed frame is drawn at (x, y) + p × scale. */
export type Viewport = Point & { scale: number };

export const WHOLE: Viewport = { x: 0, y: 0, scale: 1 };
const MAX_SCALE = 24;

/** Where an image lies when it is fitted, whole, in the middle of the frame. */
export function fitImage(image: Size, frame: Size): Rect {
  const scale = Math.min(frame.width / image.width, frame.height / image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  return { x: (frame.width - width) / 2, y: (frame.height - height) / 2, width, height };
}

/** Along one axis, an image may not leave a gap at the frame's edge, and a smaller one stays centred. */
function holdAxis(offset: number, scale: number, start: number, length: number, frame: number): number {
  'worklet';
  if (length * scale <= frame) return (frame - length * scale) / 2 - start * scale;
  return Math.min(-start * scale, Math.max(frame - (start + length) * scale, offset));
}

/** Zooms by `factor` around `focus`, pans by `shift`, and keeps the image in view. */
export function moveViewport(
  view: Viewport,
  image: Rect,
  frame: Size,
  factor: number,
  focus: Point,
  shift: Point,
): Viewport {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, view.scale * factor));
  const grown = scale / view.scale;
  return {
    scale,
    x: holdAxis(focus.x - (focus.x - view.x) * grown + shift.x, scale, image.x, image.width, frame.width),
    y: holdAxis(focus.y - (focus.y - view.y) * grown + shift.y, scale, image.y, image.height, frame.height),
  };
}

/** Where the image is on screen. A hotspot's place is a fraction of this. */
export function onScreen(image: Rect, { x, y, scale }: Viewport): Rect {
  return {
    x: x + image.x * scale,
    y: y + image.y * scale,
    width: image.width * scale,
    height: image.height * scale,
  };
}
