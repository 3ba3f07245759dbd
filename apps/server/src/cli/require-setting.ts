import { StartupError } from '../startup-error';

export function requireSetting(environment: NodeJS.ProcessEnv, name: string): string {
  const value = environment[name];
  if (!value) throw new StartupError(`${name} is not set (see .env.example)`);
  return value;
}
