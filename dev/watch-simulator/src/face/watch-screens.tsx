import { ChevronLeft, LayoutGrid } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Clock } from './clock';
import type { MenuItem, WatchProps } from './face-feature';
import { FACE_FEATURES } from './face-features';

const MENU_ITEMS = FACE_FEATURES.flatMap(({ menuItem }) => menuItem ?? []);

interface TitledScreenProps {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

function TitledScreen({ title, onBack, children }: TitledScreenProps): ReactNode {
  return (
    <div className="screen">
      <div className="row">
        <button className="back-button" aria-label="Back" onClick={onBack}>
          <ChevronLeft size={20} />
        </button>
        <h2>{title}</h2>
      </div>
      <div className="screen-content">{children}</div>
    </div>
  );
}

/** Navigates between the clock, the menu and a feature's screen. */
export function WatchScreens({ watch }: WatchProps): ReactNode {
  const [route, setRoute] = useState<'clock' | 'menu' | MenuItem>('clock');

  if (route === 'clock') {
    return (
      <div className="screen centered">
        <Clock watch={watch} />
        <button onClick={() => setRoute('menu')}>
          <LayoutGrid size={18} /> Menu
        </button>
      </div>
    );
  }
  if (route === 'menu') {
    return (
      <TitledScreen title="Menu" onBack={() => setRoute('clock')}>
        <nav className="button-grid menu">
          {MENU_ITEMS.map((item) => (
            <button key={item.label} onClick={() => setRoute(item)}>
              <item.Icon color="var(--primary)" /> {item.label}
            </button>
          ))}
        </nav>
      </TitledScreen>
    );
  }
  return (
    <TitledScreen title={route.label} onBack={() => setRoute('menu')}>
      <route.Screen watch={watch} />
    </TitledScreen>
  );
}
