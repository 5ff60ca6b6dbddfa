import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Failure } from '@/components/ui/Failure';
import { useOnline } from '@/hooks/useOnline';
import { useCsv, type CsvCall } from '@/hooks/useRecipeSheets';

interface Props {
  call: CsvCall;
  label: string;
  fileName: string;
}

export function CsvButton({ call, label, fileName }: Props): ReactNode {
  const csv = useCsv(call);
  return (
    <>
      <Failure error={csv.error} />
      <Button
        kind="outline"
        icon="download-outline"
        label={label}
        busy={csv.isPending}
        disabled={!useOnline()}
        onPress={() => csv.mutate(fileName)}
      />
    </>
  );
}
