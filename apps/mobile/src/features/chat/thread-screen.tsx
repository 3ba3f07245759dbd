import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../design/theme';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { Composer } from './composer';
import { ThreadContent } from './thread-content';
import { ThreadHeader } from './thread-header';
import { VoicePlayerProvider } from './voice-player';

/** A watch's thread, as a pushed screen or as the content of the Chat tab. */
export function ThreadScreen({ device }: DeviceSummaryProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The SOS banner moves the screen down from the top of the window.
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.surface }]}
    >
      <ThreadHeader device={device} hasBackButton={!isTab} />
      <VoicePlayerProvider key={device.id}>
        <View style={[styles.screen, { backgroundColor: colors.background }]}>
          <ThreadContent device={device} />
        </View>
        <View style={{ paddingBottom: bottomInset }}>
          <Composer deviceId={device.id} />
        </View>
      </VoicePlayerProvider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
