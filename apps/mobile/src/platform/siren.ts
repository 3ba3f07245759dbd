export type Siren = object;
