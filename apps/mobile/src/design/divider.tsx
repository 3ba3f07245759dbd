import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
