export const MIN_SCALE = 1;
export const MAX_SCALE = 6;

interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The content is scaled about its centre, then moved by `x` and `y`. */
interface ZoomTransform extends Point {
  scale: number;
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Moves the content as far as it still covers `viewport`. */
export function translateContent(
  {scale, x, y}: ZoomTransform,
  offset: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const maxX = ((scale - 1) * viewport.width) / 2;
  const maxY = ((scale - 1) * viewport.height) / 2;
  return {
    scale,
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
  };
}

/** Keeps the content under `focus`, a point in the viewport, where it is. */
export function scaleContent(
  current: ZoomTransform,
  targetScale: number,
  focus: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clampValue(targetScale, MIN_SCALE, MAX_SCALE);
  const growth = scale / current.scale - 1;
  const offset = {
    x: (current.x + viewport.width / 2 - focus.x) * growth,
    y: (current.y + viewport.height / 2 - focus.y) * growth,
  };
  return translateContent({...current, scale}, offset, viewport);
}
