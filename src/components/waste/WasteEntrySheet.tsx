import type { WasteEntry } from '@brunoise/core/contract/waste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '@/components/photos/Photo';
import { RowGroup } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/removal';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useIdentity } from '@/hooks/useIdentity';
import type { KitchenClock } from '@/hooks/useKitchenClock';
import { useDeleteWaste } from '@/hooks/useWaste';

interface Props {
  entry: WasteEntry;
  clock: KitchenClock;
  onClose(): void;
}

export function WasteEntrySheet({ entry, clock, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { leads, member } = useIdentity();
  const remove = useDeleteWaste();
  const { id, name, cost, photo_key } = entry;
  return (
    <Sheet title={name} onClose={onClose}>
      {photo_key && <Photo photo={photo_key} label={t('floor.waste.photoOf', { name })} />}
      <RowGroup>
        <Row title={t('common.quantity')} value={format.quantity(entry.qty, entry.unit)} />
        <Row title={t('floor.waste.reason')} value={t(`floor.waste.reasons.${entry.reason}`)} />
        <Row title={t('floor.waste.when')} value={clock.moment(entry.logged_at)} />
        <Row
          title={t('floor.waste.loggedBy')}
          value={entry.logged_by_name ?? t('floor.colleague')}
        />
        {cost !== undefined && (
          <Row
            title={t('floor.waste.cost')}
            value={cost ? format.money(cost) : t('floor.waste.notKnown')}
          />
        )}
      </RowGroup>
      {(leads || entry.logged_by === member.id) && (
        <DeleteButton
          name={`${format.quantity(entry.qty, entry.unit)} ${name}`}
          label={t('floor.waste.delete')}
          message={t('floor.waste.deleteMessage')}
          onDelete={() => remove.mutateAsync({ params: { id } })}
          onDeleted={onClose}
        />
      )}
    </Sheet>
  );
}
