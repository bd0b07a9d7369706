import type { Point } from './projection';

const MIN_METERS_PER_PIXEL = 0.8;
const MAX_METERS_PER_PIXEL = 100_000;
const MIN_FITTED_METERS_PER_PIXEL = 3;
const FIT_MARGIN_PX = 64;

export interface Camera {
  center: Point;
  metersPerPixel: number;
}

export interface Size {
  width: number;
  height: number;
}

export function panCamera(
  { center, metersPerPixel }: Camera,
  deltaX: number,
  deltaY: number,
): Camera {
  return {
    center: { x: center.x - deltaX * metersPerPixel, y: center.y - deltaY * metersPerPixel },
    metersPerPixel,
  };
}

export function zoomCamera(camera: Camera, scale: number): Camera {
  const metersPerPixel = Math.max(camera.metersPerPixel / scale, MIN_METERS_PER_PIXEL);
  return { ...camera, metersPerPixel: Math.min(metersPerPixel, MAX_METERS_PER_PIXEL) };
}

export function fitCamera(points: Point[], viewport: Size): Camera {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return {
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    metersPerPixel: Math.max(
      (right - left) / Math.max(viewport.width - 2 * FIT_MARGIN_PX, FIT_MARGIN_PX),
      (bottom - top) / Math.max(viewport.height - 2 * FIT_MARGIN_PX, FIT_MARGIN_PX),
      MIN_FITTED_METERS_PER_PIXEL,
    ),
  };
}
