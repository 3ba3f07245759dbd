import type { SeedContext } from '../seed-context';

export function seedRewards(_context: SeedContext): Promise<void> {
  return Promise.resolve();
}
