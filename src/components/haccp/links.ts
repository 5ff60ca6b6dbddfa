import type { Check } from '@brunoise/core/contract/haccpChecks';
import { isOpen } from '@brunoise/core/schedule/status';
import { router } from 'expo-router';

export function openSignOff({ date, task_id, due_at }: Check, corrects?: string): void {
  const params = { date, task_id, due_at, ...(corrects && { corrects }) };
  router.push({ pathname: '/haccp/sign-off', params });
}

/** An open check leads straight to its form, and any other to its record. */
export function openCheck(check: Check): void {
  const { date, task_id, due_at } = check;
  if (isOpen(check)) openSignOff(check);
  else router.push({ pathname: '/haccp/check', params: { date, task_id, due_at } });
}
