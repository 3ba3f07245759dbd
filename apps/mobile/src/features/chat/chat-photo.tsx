import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from '../../design/theme';
import { Touchable } from '../../design/touchable';
import type { DateFormatter } from '../../formatting/date-formatter';
import { useNow } from '../../formatting/use-now';
import { MediaImage } from '../media/media-image';
import { PhotoViewer } from '../media/photo-viewer';

interface ChatPhotoProps {
  mediaPath: string;
  senderName: string;
  sentAt: string;
  formatter: DateFormatter;
}

/** The thumbnail has a fixed size, so the list does not move when it loads. */
export function ChatPhoto({ mediaPath, senderName, sentAt, formatter }: ChatPhotoProps): ReactNode {
  const { colors } = useTheme();
  const now = useNow();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const title = `Photo from ${senderName}`;

  function openViewer(): void {
    Keyboard.dismiss();
    setIsViewerOpen(true);
  }

  return (
    <>
      <Touchable
        label={title}
        onPress={openViewer}
        style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}
      >
        <MediaImage mediaPath={mediaPath} contentFit="cover" />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          mediaPath={mediaPath}
          title={title}
          subtitle={`Sent ${formatter.formatMoment(sentAt, now)}`}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 216, height: 176 },
});
