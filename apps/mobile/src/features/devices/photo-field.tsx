import type { Upload } from '@family-safety/contract/media';
import { Image, type ImageSource } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { Field } from '../../design/field';
import { useTheme } from '../../design/theme';
import { radius } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { usePlatformServices } from '../../platform/platform-services';

const PHOTO_SIZE = 104;

export interface ChildPhoto {
  source: ImageSource & { uri: string };
  /** Absent for a photo that is already on the server. */
  upload?: Upload;
}

export interface PhotoFieldProps {
  photo: ChildPhoto | null;
  onPhotoChange: (photo: ChildPhoto | null) => void;
}

export function PhotoField({ photo, onPhotoChange }: PhotoFieldProps): ReactNode {
  const { photoPicker } = usePlatformServices();
  const { backgroundColor, color } = useTheme().tones.primary;
  const [pickerState, setPickerState] = useState<'closed' | 'open' | 'failed'>('closed');
  const isPicking = pickerState === 'open';
  const pickLabel = photo ? 'Change photo' : 'Add a photo';

  async function pickPhoto(): Promise<void> {
    if (isPicking) return;
    setPickerState('open');
    try {
      const pickedPhoto = await photoPicker.pickPhoto();
      if (pickedPhoto) onPhotoChange({ source: { uri: pickedPhoto.uri }, upload: pickedPhoto });
      setPickerState('closed');
    } catch {
      setPickerState('failed');
    }
  }

  return (
    <Field error={pickerState === 'failed' ? "We couldn't open that photo. Try another one." : undefined}>
      <View>
        <Touchable
          aria-hidden
          label={pickLabel}
          onPress={() => void pickPhoto()}
          style={[styles.photo, { backgroundColor }]}
        >
          {isPicking ? <ActivityIndicator color={color} /> : <ImagePlus size={34} strokeWidth={1.8} color={color} />}
          {photo && <Image source={photo.source} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
        </Touchable>
        <View style={styles.actions}>
          <Button variant="plain" label={pickLabel} onPress={() => void pickPhoto()} />
          {photo && <Button variant="plain" label="Remove photo" onPress={() => onPhotoChange(null)} />}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
