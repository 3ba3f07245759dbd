import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { spacing } from '../../design/tokens';
import { useBackButton } from '../../design/use-back-button';
import { SosBanner } from '../sos/sos-banner';
import { useFamilySos } from '../sos/use-family-sos';
import { callColors } from './call-colors';

const { backgroundTop, backgroundBottom } = callColors;

const BACKGROUND_STOPS = [
  { offset: 0, stopColor: backgroundTop, stopOpacity: 1 },
  { offset: 1, stopColor: backgroundBottom, stopOpacity: 1 },
];

/** Darkens the top and the bottom of a video, so that white text stays legible over a bright picture. */
const VIDEO_SCRIM_STOPS = [
  { offset: 0.12, stopColor: backgroundBottom, stopOpacity: 0.62 },
  { offset: 0.32, stopColor: backgroundBottom, stopOpacity: 0 },
  { offset: 0.64, stopColor: backgroundBottom, stopOpacity: 0 },
  { offset: 0.88, stopColor: backgroundBottom, stopOpacity: 0.72 },
];

interface CallFrameProps {
  childName: string;
  /** Fills the screen behind the content. */
  video?: ReactNode;
  /** Stays in view while `children` scroll. */
  footer: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

/** The full-screen layout of every state of a call. */
export function CallFrame({ childName, video, footer, onBack, children }: CallFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const unresolvedSos = useFamilySos();
  useBackButton(onBack);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={`Call with ${childName}`}
      style={[StyleSheet.absoluteFill, styles.frame]}
    >
      <StatusBar style="light" />
      {video}
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="call-gradient" x1={0} y1={0} x2={0} y2={1}>
            {(video ? VIDEO_SCRIM_STOPS : BACKGROUND_STOPS).map((stop) => (
              <Stop key={stop.offset} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#call-gradient)" />
      </Svg>
      {unresolvedSos.length > 0 ? <SosBanner unresolvedSos={unresolvedSos} /> : <View style={{ height: insets.top }} />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.large }]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: backgroundBottom },
  content: { flexGrow: 1, gap: spacing.medium, paddingHorizontal: spacing.large, paddingTop: spacing.small },
  footer: { gap: spacing.medium, paddingHorizontal: spacing.large, paddingTop: spacing.medium },
});
