import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../design/text';
import { lightColors, MIN_TOUCH_TARGET, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import type { Sos } from './describe-sos';
import { useSosResponses } from './use-sos-responses';

/** The banner takes its height from every screen, so its text grows less than other text. */
const MAX_BANNER_FONT_SCALE = 1.2;

function SosBannerRow({ sos: { alert, childName } }: { sos: Sos }): ReactNode {
  const title = `SOS from ${childName}`;
  const status = useSosResponses(alert).find(({ hasResponded }) => hasResponded)?.text ?? 'Not resolved yet';
  return (
    <Touchable
      label={`Open the ${title}. ${status}`}
      onPress={() => router.navigate(`/sos/${alert.id}?tappedAt=${Date.now()}`)}
      style={styles.row}
    >
      <Siren size={20} color={lightColors.onAccent} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="label" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
          {status}
        </Text>
      </View>
      <ChevronRight size={20} color={lightColors.onAccent} />
    </Touchable>
  );
}

/** One row per unresolved SOS. It includes the top inset. */
export function SosBanner({ unresolvedSos }: { unresolvedSos: Sos[] }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: lightColors.sos }}>
      <StatusBar style="light" />
      {unresolvedSos.map((sos) => (
        <SosBannerRow key={sos.alert.id} sos={sos} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
