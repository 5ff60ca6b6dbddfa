import type { Location, Member } from '@brunoise/core/contract/identity';
import { useTranslation } from 'react-i18next';

/** Words a member's role and locations: `Cook · Main kitchen, Terrace`. */
export function useRoleWords(): (member: Member, locations: Location[]) => string {
  const { t } = useTranslation();
  return ({ role, location_ids }, locations) => {
    const names = locations.filter(({ id }) => location_ids.includes(id)).map(({ name }) => name);
    return `${t(`account.roles.${role}`)} · ${names.join(', ') || t('account.staff.noLocation')}`;
  };
}
