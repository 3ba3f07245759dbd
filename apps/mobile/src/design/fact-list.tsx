import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile } from './icon-tile';
import { ListCard } from './list-card';
import { ListRow } from './list-row';
import type { Tone } from './theme';

export interface Fact {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
}

/** A card of statements, such as the consequences of a destructive action. */
export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <ListCard>
      {facts.map(({ icon, tone, title, subtitle }) => (
        <ListRow key={title} leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={subtitle} />
      ))}
    </ListCard>
  );
}
