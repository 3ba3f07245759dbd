import { StartupError } from '../startup-error';

export function requireSetting(name: string): string {
  const value = process.env[name];
  if (!value) throw new StartupError(`${name} is not set (see .env.example)`);
  return value;
}
