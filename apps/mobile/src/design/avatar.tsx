import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { getPersonColor, radius } from './tokens';

interface AvatarProps {
  name: string;
  colorIndex: number;
  size?: number;
  /** Covers the initial once it has loaded. */
  photo?: ImageSource | null;
  onPhotoDisplay?: () => void;
}

export function Avatar({ name, colorIndex, size = 48, photo, onPhotoDisplay }: AvatarProps): ReactNode {
  const [initial = ''] = Array.from(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getPersonColor(colorIndex) }]}
    >
      <Text
        variant="title"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
      {/* A disk cache would keep the photo on the phone after sign-out. */}
      {photo && (
        <Image source={photo} cachePolicy="memory" onDisplay={onPhotoDisplay} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
});
