import type { Siren } from '../platform/siren';

export const siren: Siren = {};
