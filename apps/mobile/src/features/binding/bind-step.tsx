import type { Device } from '@family-safety/contract/devices';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CenteredMessage } from '../../design/centered-message';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { StepProgress } from '../../design/step-progress';
import { spacing } from '../../design/tokens';
import { useTextSpace } from '../../design/use-text-space';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { useBindFlow } from './bind-flow';
import { getFlowTitle, isReplacementDevice } from './describe-bind-request';

const STEP_COUNT = 3;
const ILLUSTRATION_HEIGHT = 240;

/** The window height that a step with a full-size illustration needs at the default text size. */
const FULL_SIZE_WINDOW_HEIGHT = 760;

interface BindStepProps {
  stepNumber: number;
  /** The request, once it has been sent. */
  device?: Device;
  illustration?: ReactNode;
  title: string;
  message: string;
  footer?: ReactNode;
  children?: ReactNode;
}

export function BindStep({
  stepNumber,
  device,
  illustration,
  title,
  message,
  footer,
  children,
}: BindStepProps): ReactNode {
  const { isReplacement } = useBindFlow();
  const { isShort } = useTextSpace();
  const header = (
    <>
      <StackHeader title={getFlowTitle(device ? isReplacementDevice(device) : isReplacement)} />
      <StepProgress stepNumber={stepNumber} stepCount={STEP_COUNT} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <StaleDataBanner />
      {illustration && !isShort && <ScaledIllustration>{illustration}</ScaledIllustration>}
      <CenteredMessage aria-live="polite" title={title} message={message} style={styles.texts} />
      {children}
    </ScrollScreen>
  );
}

/** Halves the illustration on a short screen or with large text, where it would push the content out of view. */
function ScaledIllustration({ children }: { children: ReactNode }): ReactNode {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const scale = windowHeight < FULL_SIZE_WINDOW_HEIGHT * fontScale ? 0.5 : 1;
  return (
    <View style={[styles.illustration, { height: ILLUSTRATION_HEIGHT * scale }]}>
      <View style={{ transform: [{ scale }] }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', justifyContent: 'center', marginTop: spacing.xlarge },
  texts: { padding: spacing.small, paddingTop: spacing.medium },
});
