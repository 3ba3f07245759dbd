import type { ZoneIcon } from '@family-safety/contract/zones';
import { useWatch } from 'react-hook-form';
import { suggestZoneIcon } from './suggest-zone-icon';
import type { ZoneControlProps } from './zone-form';

/** The icon that the form would save now. */
export function useZoneIcon(control: ZoneControlProps['control']): ZoneIcon {
  const [name, chosenIcon] = useWatch({ control, name: ['name', 'chosenIcon'] });
  return chosenIcon ?? suggestZoneIcon(name);
}
