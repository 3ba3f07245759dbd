import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import type { Fact } from '../../design/fact-list';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { useTheme } from '../../design/theme';
import { useShowToast } from '../../design/toast';
import { usePlatformServices } from '../../platform/platform-services';

/** A row that opens `url` in the phone's browser. */
export function WebLinkRow({ icon, tone, title, subtitle, url }: Fact & { url: string }): ReactNode {
  const { colors } = useTheme();
  const { externalApps } = usePlatformServices();
  const showToast = useShowToast();

  function openLink(): void {
    externalApps.openWebPage(url).catch(() => {
      showToast({ icon: CircleAlert, tone: 'danger', title: "We couldn't open your browser", message: url });
    });
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      trailing={<ExternalLink size={18} color={colors.textMuted} />}
      onPress={openLink}
    />
  );
}
