import type { SeedContext } from '../seed-context';

export function seedSos(_context: SeedContext): Promise<void> {
  return Promise.resolve();
}
