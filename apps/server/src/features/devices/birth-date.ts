import { AppError } from '../../app-error';
import { getDayRange } from '../../local-time';

export function requirePastBirthDate(birthDate: string, timeZone: string, now: Date): void {
  if (getDayRange(birthDate, timeZone).start > now) {
    throw new AppError(
      'invalid_input',
      `Invalid birthDate: expected a date that is not in the future, received ${birthDate}`,
    );
  }
}
