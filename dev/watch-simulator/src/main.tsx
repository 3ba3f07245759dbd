import './theme.css';
import { WatchCredentialsSchema } from '@family-safety/contract/watch-protocol';
import { createRoot } from 'react-dom/client';
import * as v from 'valibot';
import { WatchPanel } from './face/watch-panel';
import { DevelopmentPage } from './page/development-page';
import { restoreSelection } from './page/watch-selection';
import { startWatch } from './start-watch';

const container = document.getElementById('root');
if (!container) throw new Error('Element not found: id=root');
const root = createRoot(container);

// `?server=<URL>&imei=<IMEI>&secret=<secret>` opens one watch alone.
const query = Object.fromEntries(new URLSearchParams(location.search));
if (query.server) {
  const watch = startWatch(query.server, { credentials: v.parse(WatchCredentialsSchema, query), snapshot: {} });
  root.render(<WatchPanel watch={watch} />);
} else {
  restoreSelection();
  root.render(<DevelopmentPage />);
}
