import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';

export function AddRecipeSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const open = (path: string) => (): void => {
    onClose();
    router.push(path);
  };
  return (
    <Sheet title={t('recipes.add.title')} onClose={onClose}>
      <Inline>
        <Tile
          icon="clipboard-outline"
          label={t('recipes.paste.title')}
          onPress={open('/recipes/new?first=paste')}
        />
        <Tile
          icon="grid-outline"
          label={t('recipes.add.import')}
          onPress={open('/recipes/import')}
        />
      </Inline>
      <Text tone="muted" align="center">
        {t('recipes.add.or')}
      </Text>
      <Button icon="create-outline" label={t('recipes.add.write')} onPress={open('/recipes/new')} />
    </Sheet>
  );
}
