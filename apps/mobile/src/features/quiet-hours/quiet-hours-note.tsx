import type { ReactNode } from 'react';
import { SectionNote } from '../watch-settings/list-notes';

export function QuietHoursNote(): ReactNode {
  return (
    <SectionNote>Games are off and unknown callers are muted. Contacts, family calls and SOS still work.</SectionNote>
  );
}
