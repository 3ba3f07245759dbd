export interface Size {
  width: number;
  height: number;
}

export interface Zoom {
  scale: number;
  /** The offset of the photo's center from the viewport's center, in points. */
  x: number;
  y: number;
}

export const MAX_ZOOM_SCALE = 5;

/** Scales by `factor` within the limits, keeping the point under `focus`, in viewport coordinates, where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focus: { x: number; y: number }, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM_SCALE);
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  const ratio = scale / zoom.scale;
  return { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio };
}

/** Limits the offset, so that the photo moves only along an axis on which it overflows, and only up to its edge. */
export function clampOffset({ scale, x, y }: Zoom, aspectRatio: number, viewport: Size): Zoom {
  'worklet';
  const scaledWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (scaledWidth - viewport.width) / 2);
  const maxY = Math.max(0, (scaledWidth / aspectRatio - viewport.height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
