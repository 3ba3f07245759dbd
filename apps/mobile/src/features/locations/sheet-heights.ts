export const SHEET_HANDLE_HEIGHT = 24;

const MAX_COLLAPSED_FRACTION = 0.75;

interface SheetMeasurements {
  summaryHeight: number;
  /** Includes `summaryHeight`. */
  contentHeight: number;
  maxDefaultHeight: number;
  /** True makes the default height `maxDefaultHeight`, so that the sheet stays still when its content changes. */
  isHeightFixed: boolean;
  /** The height below the map's header. */
  availableHeight: number;
}

/** The heights at which a map's sheet rests. It has a full height only if its content exceeds the default height. */
export function calculateSheetHeights({
  summaryHeight,
  contentHeight,
  maxDefaultHeight,
  isHeightFixed,
  availableHeight,
}: SheetMeasurements): { collapsedHeight: number; defaultHeight: number; fullHeight: number | null } {
  const requiredHeight = SHEET_HANDLE_HEIGHT + contentHeight;
  const defaultHeight = isHeightFixed ? maxDefaultHeight : Math.min(requiredHeight, maxDefaultHeight);
  const fullHeight = Math.min(requiredHeight, availableHeight);
  return {
    collapsedHeight: Math.min(SHEET_HANDLE_HEIGHT + summaryHeight, maxDefaultHeight * MAX_COLLAPSED_FRACTION),
    defaultHeight,
    fullHeight: fullHeight > defaultHeight ? fullHeight : null,
  };
}
