import type { SeedContext } from '../seed-context';

export function seedPhotos(_context: SeedContext): Promise<void> {
  return Promise.resolve();
}
