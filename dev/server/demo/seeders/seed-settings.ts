import type { SeedContext } from '../seed-context';

export function seedSettings(_context: SeedContext): Promise<void> {
  return Promise.resolve();
}
