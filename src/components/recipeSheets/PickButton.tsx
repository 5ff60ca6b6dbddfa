import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Failure } from '@/components/ui/Failure';
import { useOnline } from '@/hooks/useOnline';
import { usePickSheet, type UploadedSheet } from '@/hooks/useRecipeSheets';

interface Props {
  label: string;
  kind?: 'main' | 'quiet';
  onPicked(sheet: UploadedSheet): void;
}

export function PickButton({ onPicked, ...button }: Props): ReactNode {
  const pick = usePickSheet();
  return (
    <>
      <Failure error={pick.error} />
      <Button
        {...button}
        busy={pick.isPending}
        disabled={!useOnline()}
        onPress={() => pick.mutate(undefined, { onSuccess: (sheet) => sheet && onPicked(sheet) })}
      />
    </>
  );
}
