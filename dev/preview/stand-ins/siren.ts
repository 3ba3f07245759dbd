import type { Siren } from '@family-safety/mobile/src/platform/siren';

export const siren: Siren = {};
