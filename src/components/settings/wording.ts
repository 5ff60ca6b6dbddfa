import { i18n } from '@/locales/i18n';

export function zoneName(zone: string): string {
  return zone.replace(/_/g, ' ');
}

export function dayEndName(hour: number): string {
  return hour === 0 ? i18n.t('account.locations.midnight') : `${String(hour).padStart(2, '0')}:00`;
}
