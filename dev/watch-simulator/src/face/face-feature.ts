import type { SimulatedWatch } from '@family-safety/simulated-watch/simulated-watch';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export interface WatchProps {
  watch: SimulatedWatch;
}

export interface MenuItem {
  label: string;
  Icon: LucideIcon;
  Screen: ComponentType<WatchProps>;
}

/** What one feature adds to the watch face. */
export interface FaceFeature {
  name: string;
  menuItem?: MenuItem;
  /** Shown in the status bar, above the clock. */
  StatusItem?: ComponentType<WatchProps>;
  /** Always mounted. It renders an element with the class `overlay` to cover the display, and otherwise null. */
  Overlay?: ComponentType<WatchProps>;
  /** A card beside the watch, for what happens to the watch rather than on its display. */
  Controls?: ComponentType<WatchProps>;
}
