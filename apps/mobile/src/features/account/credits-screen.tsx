import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import Shapes from 'lucide-react-native/icons/shapes';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { ListCard } from '../../design/list-card';
import { ScrollScreen } from '../../design/screen';
import { WebLinkRow } from './web-link-row';

export function CreditsScreen(): ReactNode {
  return (
    <ScrollScreen header={<StackHeader title="Credits" />}>
      <FormIntro icon={Heart} title="With thanks">
        Built on work that others share freely.
      </FormIntro>
      <ListCard>
        <WebLinkRow
          icon={Signpost}
          tone="success"
          title="Streets and places"
          subtitle="© OpenStreetMap contributors (ODbL)"
          url="https://www.openstreetmap.org/copyright"
        />
        <WebLinkRow
          icon={Globe}
          tone="primary"
          title="Town names"
          subtitle="GeoNames, CC BY 4.0"
          url="https://www.geonames.org/about.html"
        />
        <WebLinkRow
          icon={CaseSensitive}
          tone="sleep"
          title="Typeface"
          subtitle="Plus Jakarta Sans by Tokotype, SIL Open Font License 1.1"
          url="https://github.com/tokotype/PlusJakartaSans"
        />
        <WebLinkRow
          icon={Shapes}
          tone="warning"
          title="Icons"
          subtitle="Lucide, ISC licence"
          url="https://lucide.dev/license"
        />
      </ListCard>
    </ScrollScreen>
  );
}
