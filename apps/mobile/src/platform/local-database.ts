export type LocalDatabase = object;
