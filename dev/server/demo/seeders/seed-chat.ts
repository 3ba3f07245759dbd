import type { SeedContext } from '../seed-context';

export function seedChat(_context: SeedContext): Promise<void> {
  return Promise.resolve();
}
