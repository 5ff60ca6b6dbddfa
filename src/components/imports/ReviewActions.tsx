import type { ImportDocument } from '@brunoise/core/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Failure } from '@/components/ui/Failure';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/useFormat';
import { useApplyImport, useDecideLines } from '@/hooks/useImports';
import { useOnline } from '@/hooks/useOnline';
import { counted } from './wording';

interface Props {
  document: ImportDocument;
  onApplied(): void;
}

/** The foot of the review: the next step for the document as a whole. */
export function ReviewActions({ document, onApplied }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const apply = useApplyImport();
  const decide = useDecideLines();
  const { id, kind, status, dated_on, tally } = document;
  const params = { id };
  // A first invoice is mostly new, and all of it was bought. Most of a price list never will be.
  const offersNew = kind === 'invoice' && tally.unmatched > tally.accepted + tally.applied;

  const onSuccess = (after: ImportDocument): void => {
    if (after.tally.pending > tally.pending) toast.done(t('imports.heldBack'));
    onApplied();
  };
  return (
    <>
      <Failure error={apply.error ?? decide.error} />
      {offersNew && (
        <Button
          kind={status === 'ready' && tally.accepted === 0 ? 'main' : 'outline'}
          icon="add"
          label={t('imports.bulk.addAll', counted(tally.unmatched, format))}
          busy={decide.isPending}
          disabled={!online}
          onPress={() => decide.mutate({ params, body: { decision: 'new' } })}
        />
      )}
      {tally.accepted > 0 && (
        <Button
          label={
            dated_on ? t('imports.apply', counted(tally.accepted, format)) : t('imports.dateFirst')
          }
          busy={apply.isPending}
          disabled={!online || !dated_on}
          onPress={() => apply.mutate({ params, body: {} }, { onSuccess })}
        />
      )}
    </>
  );
}
