import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { MediaImage } from './media-image';
import { useZoom, type SwipeDirection } from './use-zoom';
import { ViewerButton } from './viewer-button';

/** A callback is undefined at that end of the list. */
export interface PhotoPaging {
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

interface ZoomablePhotoProps {
  mediaPath: string;
  paging: PhotoPaging | undefined;
  onClose: () => void;
}

/** The viewer's photo, above a button for each of its gestures. */
export function ZoomablePhoto({ mediaPath, paging, onClose }: ZoomablePhotoProps): ReactNode {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const { gesture, photoStyle, isZoomed, toggleZoom } = useZoom({ viewport, aspectRatio, onSwipe: handleSwipe });

  function handleSwipe(direction: SwipeDirection): void {
    const handlers = { left: paging?.onNext, right: paging?.onPrevious, down: onClose };
    handlers[direction]?.();
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          style={styles.viewport}
          onLayout={({ nativeEvent: { layout } }) => setViewport({ width: layout.width, height: layout.height })}
        >
          {hasFailed ? (
            <Text role="alert" color="onAccent" isCentered style={styles.failure}>
              {"We couldn't load this photo. Check your connection and try again."}
            </Text>
          ) : (
            <Animated.View
              accessible
              role="img"
              aria-label="Full-size photo"
              style={[StyleSheet.absoluteFill, photoStyle]}
            >
              <MediaImage
                mediaPath={mediaPath}
                contentFit="contain"
                onLoad={setAspectRatio}
                onError={() => setHasFailed(true)}
              />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        {paging && <ViewerButton label="Previous photo" icon={ChevronLeft} onPress={paging.onPrevious} />}
        {hasFailed ? (
          <ViewerButton label="Retry" icon={RefreshCw} onPress={() => setHasFailed(false)} />
        ) : (
          <ViewerButton
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            icon={isZoomed ? ZoomOut : ZoomIn}
            onPress={toggleZoom}
          />
        )}
        {paging && <ViewerButton label="Next photo" icon={ChevronRight} onPress={paging.onNext} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  failure: { padding: spacing.large },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: spacing.huge, padding: spacing.large },
});
