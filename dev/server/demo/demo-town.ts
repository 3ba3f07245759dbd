import { readFileSync } from 'node:fs';
import { parseTown } from '@family-safety/simulated-watch/town';

export const DEMO_TOWN = parseTown(readFileSync(new URL('../../demo-town/routes.geojson', import.meta.url), 'utf8'));
