import type { Check, Finding, HaccpRecord } from '@brunoise/core/contract/haccpChecks';
import type { HaccpTask, TaskTerms } from '@brunoise/core/contract/haccpTasks';
import { WEEKDAYS } from '@brunoise/core/schedule/dates';
import { timesDiffer } from '@brunoise/core/schedule/status';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { KitchenClock } from '@/hooks/useKitchenClock';

export interface CheckWords {
  /** `0 to 7 °C`, `−18 °C or colder`, or with no limits the kind of task. */
  limits(terms: TaskTerms): string;
  /** The limits, and whether it needs a photo. */
  terms(terms: TaskTerms): string;
  /** `4 °C`, `Yes`. */
  reading(record: Pick<TaskTerms, 'kind'> & Finding): string;
  /** What a flag means for this kind of task. */
  fault(terms: TaskTerms): string;
  /** `Mon, Thu at 08:00`. */
  schedule(task: HaccpTask): string;
  /** Who signed and when, and whatever else an inspector would ask, a line each. */
  provenance(record: HaccpRecord, check: Check, clock: KitchenClock): string[];
}

export const weekdayName = (weekday: number): string => dayjs().day(weekday).format('ddd');
export const dayTitle = (date: string): string => dayjs(date).format('dddd D MMM YYYY');

export function useCheckWords(): CheckWords {
  const { t } = useTranslation();
  const { number } = useFormat();
  const degrees = (value: string): string => t('haccp.degrees', { value: number(value) });

  const limits: CheckWords['limits'] = ({ kind, min_c, max_c }) => {
    if (min_c && max_c) return t('haccp.between', { least: number(min_c), most: degrees(max_c) });
    if (min_c) return t('haccp.atLeast', { least: degrees(min_c) });
    return max_c ? t('haccp.atMost', { most: degrees(max_c) }) : t(`haccp.tasks.kinds.${kind}`);
  };
  const reading: CheckWords['reading'] = ({ kind, value_c, value_bool }) =>
    kind === 'temperature' && value_c ? degrees(value_c) : t(value_bool ? 'haccp.yes' : 'haccp.no');

  return {
    limits,
    reading,
    terms: (terms) => limits(terms) + (terms.photo_required ? ` · ${t('haccp.needsPhoto')}` : ''),
    fault: ({ kind }) => t(kind === 'check' ? 'haccp.notInOrder' : 'haccp.outOfRange'),
    schedule: ({ weekdays, due_times }) =>
      t('haccp.tasks.schedule', {
        days:
          weekdays.length === WEEKDAYS.length
            ? t('haccp.tasks.everyDay')
            : weekdays.map(weekdayName).join(', '),
        times: due_times.join(', '),
      }),
    provenance(record, check, { moment }) {
      const original = check.records.find(({ id }) => id === record.corrects_id);
      const otherTerms = record.name !== check.name || limits(record) !== limits(check);
      return [
        `${record.signed_by_name} · ${moment(record.signed_at)}`,
        timesDiffer(record) && t('haccp.received', { when: moment(record.received_at) }),
        original &&
          t('haccp.corrects', { reading: reading(original), when: moment(original.signed_at) }),
        otherTerms && t('haccp.signedUnder', { name: record.name, limits: limits(record) }),
      ].filter((line) => typeof line === 'string');
    },
  };
}
