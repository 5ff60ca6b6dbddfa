import { Refusal } from '@brunoise/core/contract/errors';
import { Unreachable } from '@/services/backend';
import { i18n } from './i18n';

/** What to tell the user about anything that was thrown. */
export function failureMessage(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return i18n.t(error instanceof Unreachable ? 'common.unreachable' : 'common.unexpected');
}
