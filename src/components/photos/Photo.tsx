import { Image, type ImageStyle } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';
import { useServices } from '@/hooks/useServices';
import type { LocalFile } from '@/services/backend';
import { colors, outline, radius } from '@/theme/tokens';

interface Props {
  /** An uploaded file's key, or a file on this device. */
  photo: string | LocalFile;
  /** Blank for a picture that only decorates. */
  label: string;
  /** Nothing is cropped, as a photo that is evidence needs. */
  whole?: boolean;
  style?: StyleProp<ImageStyle>;
}

export function Photo({ photo, label, whole, style }: Props): ReactNode {
  const { backend } = useServices();
  const source = useMemo(
    () => (typeof photo === 'string' ? backend.photoSource(photo) : { uri: photo.uri }),
    [backend, photo],
  );
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit={whole ? 'contain' : 'cover'}
      style={[styles.photo, style ?? styles.wide]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { ...outline, borderRadius: radius.card, backgroundColor: colors.wash },
  wide: { width: '100%', height: 220 },
});
