import { focusManager, useMutation } from '@tanstack/react-query';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { openSettings } from 'expo-linking';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Failure } from '@/components/ui/Failure';
import type { Picture } from '@/services/photos';
import { colors, radius, space } from '@/theme/tokens';
import { Column } from '@/components/ui/Layout';

interface Props {
  onTaken(picture: Picture): Promise<unknown>;
  onLibrary(): void;
}

/** The viewfinder and its shutter. Without the camera it offers the library, and says what to do. */
export function Viewfinder({ onTaken, onLibrary }: Props): ReactNode {
  const { t } = useTranslation();
  const [permission, , recheck] = useCameraPermissions({ request: true });
  const refused = permission?.granted === false;
  // The member may be coming back from the system's settings.
  useEffect(() => {
    if (refused) return focusManager.subscribe(() => void recheck());
  }, [refused, recheck]);
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');
  const camera = useRef<CameraView>(null);
  const shot = useMutation({
    async mutationFn() {
      const picture = await camera.current?.takePictureAsync();
      if (picture) await onTaken(picture);
    },
    // A browser calls its camera ready before the first frame has come.
    retry: (failures, error: Error & { code?: string }) =>
      failures < 10 && error.code === 'ERR_CAMERA_NOT_READY',
    retryDelay: 200,
  });

  if (state === 'broken' || refused) {
    const onPhone = Platform.OS !== 'web';
    return (
      <EmptyState
        icon="camera-outline"
        title={t('photos.cameraOff')}
        message={t(onPhone ? 'photos.enableOnPhone' : 'photos.enableInBrowser')}
      >
        <Button label={t('photos.fromLibrary')} onPress={onLibrary} />
        {onPhone && (
          <Button kind="outline" label={t('photos.openSettings')} onPress={openSettings} />
        )}
      </EmptyState>
    );
  }
  return (
    <Column grow style={styles.camera}>
      <View style={styles.window}>
        {permission && (
          <CameraView
            ref={camera}
            facing="back"
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('broken')}
          />
        )}
      </View>
      <Failure error={shot.error} />
      <Button
        icon="camera-outline"
        label={t('photos.shutter')}
        disabled={state !== 'ready'}
        busy={shot.isPending}
        onPress={shot.mutate}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  camera: { paddingBottom: space.md },
  window: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.ink },
});
