import type { SeedContext } from '../seed-context';

export function seedHealth(_context: SeedContext): Promise<void> {
  return Promise.resolve();
}
