import { groupBy } from '@brunoise/core/collections';
import type { HaccpRecord, Period } from '@brunoise/core/contract/haccpChecks';
import { standingRecords, tally } from '@brunoise/core/schedule/status';
import { details } from '@/components/ui/details';
import type { Checks, LiveCheck } from '@/hooks/useChecks';
import { useFormat } from '@/hooks/useFormat';
import { useIdentity } from '@/hooks/useIdentity';
import type { KitchenClock } from '@/hooks/useKitchenClock';
import { useServices } from '@/hooks/useServices';
import { i18n } from '@/locales/i18n';
import { html, type Markup } from '@/printing/html';
import { fact, printablePage } from '@/printing/page';
import { dayTitle, useCheckWords, type CheckWords } from './useCheckWords';

const { t } = i18n;

function signOff(
  record: HaccpRecord,
  check: LiveCheck,
  clock: KitchenClock,
  words: CheckWords,
): Markup {
  const reading = html`<strong class="${record.in_range ? '' : 'bad'}"
    >${words.reading(record)}</strong
  >`;
  const pending = check.queued.some(
    ({ input, state }) => input.body.id === record.id && state === 'waiting',
  );
  const stands = standingRecords(check.records).includes(record);
  const marks = [
    !record.in_range && words.fault(record),
    !stands && t('haccp.corrected'),
    record.photo_key && t('haccp.history.withPhoto'),
    pending && t('queue.title'),
  ];
  const remarks = [
    record.corrective_note && `${t('haccp.correctiveNote')}: ${record.corrective_note}`,
    record.note && `${t('haccp.note')}: ${record.note}`,
  ];
  return html`<div>${stands ? reading : html`<s>${reading}</s>`} ${details(...marks)}</div>
    ${remarks.map((remark) => remark && html`<div>${remark}</div>`)}
    <div class="muted">${words.provenance(record, check, clock).join(' · ')}</div>`;
}

function dayTable(
  [date, checks]: [string, LiveCheck[]],
  clock: KitchenClock,
  words: CheckWords,
): Markup {
  const row = (check: LiveCheck): Markup =>
    html`<tr>
      <td>${clock.time(check.due_at)}</td>
      <td>
        ${check.name}
        <div class="muted">${words.limits(check)}</div>
      </td>
      <td class="${check.status === 'missed' ? 'bad' : ''}">
        ${t(`haccp.status.${check.status}`)}
      </td>
      <td>${check.records.map((record) => signOff(record, check, clock, words))}</td>
    </tr>`;
  return html`<h2>${dayTitle(date)}</h2>
    <table style="table-layout: fixed">
      <thead>
        <tr>
          <th width="8%">${t('haccp.status.due')}</th>
          <th width="31%">${t('haccp.history.check')}</th>
          <th width="11%">${t('haccp.history.status')}</th>
          <th>${t('haccp.signed')}</th>
        </tr>
      </thead>
      <tbody>
        ${checks.map(row)}
      </tbody>
    </table>`;
}

/** Prints a period's checks as a log for an inspector. */
export function usePrintLog({ from, to }: Period): (found: Checks) => Promise<void> {
  const { documents } = useServices();
  const { organization, location, member } = useIdentity();
  const { day } = useFormat();
  const words = useCheckWords();

  return ({ checks, clock }) => {
    const { done, missed, flagged, total } = tally(checks);
    const facts = [
      fact(t('haccp.status.done'), t('haccp.history.share', { done, total })),
      fact(t('haccp.status.missed'), String(missed)),
      fact(t('haccp.flagged'), String(flagged)),
    ];
    const days = [...groupBy(checks, ({ date }) => date)];
    return documents.print(
      printablePage({
        title: t('haccp.history.log'),
        subtitle: [
          organization.name,
          location.name,
          t('haccp.history.period', { from: day(from), to: day(to) }),
        ].join(' · '),
        footer: t('haccp.history.printed', {
          zone: location.timezone,
          when: clock.moment(new Date().toISOString()),
          name: member.display_name,
        }),
        body: html`<dl class="facts">${facts}</dl>
          ${days.map((one) => dayTable(one, clock, words))}`,
      }),
    );
  };
}
