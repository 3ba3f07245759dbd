import { MAX_NAME_LENGTH } from '@family-safety/contract/text';

/** Derives a name from the local part of `emailAddress`: "linh.tran84+watch@example.org" gives "Linh Tran". */
export function deriveDisplayName(emailAddress: string): string {
  const localPart = emailAddress.slice(0, emailAddress.indexOf('@'));
  const words = localPart.replace(/\+.*/, '').match(/\p{L}+/gu) ?? [localPart];
  const capitalizedWords = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  return capitalizedWords.join(' ').slice(0, MAX_NAME_LENGTH).trim();
}
