import type { BulkDecision } from '@brunoise/core/contract/imports';
import type { Decision } from '@brunoise/core/imports/line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { Failure } from '@/components/ui/Failure';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/useFormat';
import { useDecideLines } from '@/hooks/useImports';
import { counted } from './wording';

const OFFERED: Record<BulkDecision['stage'], Decision[]> = {
  pending: ['accept', 'new', 'skip'],
  accepted: ['pending', 'skip'],
  skipped: ['pending'],
};

const ICONS: Record<Decision, IconName> = {
  accept: 'checkmark-done-outline',
  new: 'add-circle-outline',
  skip: 'play-skip-forward-outline',
  pending: 'arrow-undo-outline',
};

interface Props {
  id: string;
  stage: BulkDecision['stage'];
  search: string;
  onClose(): void;
}

/** Decides all the lines that the tab and the search show, loaded or not. */
export function BulkSheet({ id, stage, search, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const decide = useDecideLines();
  const onSuccess = ({ decided }: { decided: number }): void => {
    if (decided === 0) return;
    onClose();
    toast.done(t('imports.bulk.done', counted(decided, format)));
  };
  return (
    <Sheet title={t('imports.bulk.title')} onClose={onClose}>
      <Text tone="muted">
        {search ? t('imports.bulk.found', { search }) : t('imports.bulk.all')}
      </Text>
      <Failure error={decide.error} />
      {decide.data?.decided === 0 && <Notice tone="pending" message={t('imports.bulk.none')} />}
      {decide.isPending ? (
        <Skeleton rows={OFFERED[stage].length} />
      ) : (
        <RowGroup>
          {OFFERED[stage].map((decision) => (
            <Row
              key={decision}
              icon={ICONS[decision]}
              title={t(`imports.bulk.${decision}`)}
              detail={t(`imports.bulk.${decision}Hint`)}
              chevron={false}
              onPress={() =>
                decide.mutate({ params: { id }, body: { stage, search, decision } }, { onSuccess })
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
