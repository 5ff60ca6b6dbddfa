import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tile } from '@/components/ui/Tile';
import { useServices } from '@/hooks/useServices';
import type { LocalFile } from '@/services/backend';
import type { PhotoUse, Picture } from '@/services/photos';
import { Viewfinder } from './Viewfinder';

interface Props {
  use?: PhotoUse;
  /** How many the library may give at once. */
  most?: number;
  /** Given the photos, shrunk and ready to upload, just before the sheet closes. */
  onPhotos(photos: LocalFile[]): void;
  onClose(): void;
}

/** Gets photos from the camera or the library. */
export function PhotoSheet({ use = 'snapshot', most = 1, onPhotos, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [shooting, setShooting] = useState(false);
  const take = useMutation({
    async mutationFn(pictures: Picture[] | Promise<Picture[]>) {
      const files: LocalFile[] = [];
      for (const picture of await pictures) files.push(await photos.shrink(picture, use));
      if (files.length === 0) return;
      onPhotos(files);
      onClose();
    },
  });
  const openLibrary = (): void => take.mutate(photos.pickFromLibrary(most));

  return (
    <Sheet title={t('photos.add')} fixed={shooting} onClose={onClose}>
      {take.isError && <Notice tone="bad" message={t('photos.unreadable')} />}
      {shooting ? (
        <Viewfinder onTaken={(picture) => take.mutateAsync([picture])} onLibrary={openLibrary} />
      ) : take.isPending ? (
        <Skeleton rows={1} />
      ) : (
        <Inline>
          <Tile
            icon="camera-outline"
            label={t('photos.camera')}
            onPress={() => setShooting(true)}
          />
          <Tile icon="images-outline" label={t('photos.library')} onPress={openLibrary} />
        </Inline>
      )}
    </Sheet>
  );
}
