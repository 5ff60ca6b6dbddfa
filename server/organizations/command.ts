import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { name } from '@brunoise/core/contract/fields';
import { emailAddress } from '@brunoise/core/contract/identity';
import { z } from 'zod';
import { deliverCode, openEnrolment, queueCode } from '../auth/enrolments';
import type { Services } from '../services';
import { SetupError } from '../settings';
import { transactionsFor } from '../work';
import { foundOrganization, type Founding } from './found';
import { timeZoneNamed } from './timeZones';

export const USAGE = `Usage:
  npm run admin -- create-organization --name "The Bistro" --currency EUR \\
    --location "Main kitchen" --timezone Europe/Amsterdam \\
    --manager-name "Their name" --manager-email manager@example.com`;

/** Long enough for the command to mail the invite itself before a running server would. */
const HEAD_START_MS = 60_000;

const schema = z.object({
  name,
  currency: z
    .string()
    .toUpperCase()
    .refine(
      (code) => Intl.supportedValuesOf('currency').includes(code),
      'Use an ISO 4217 code, such as EUR',
    ),
  location: name,
  timezone: z.string().refine(timeZoneNamed, 'Use an IANA name, such as Europe/Amsterdam'),
  'manager-name': name,
  'manager-email': emailAddress,
});

function misuse(faults: string[]): SetupError {
  return new SetupError([...faults, '', USAGE].join('\n'));
}

function readOptions(args: string[]): Record<string, unknown> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((key) => [key, { type: 'string' } as const]),
  );
  try {
    return parseArgs({ args, options }).values;
  } catch (error) {
    throw misuse([(error as Error).message]);
  }
}

export function readCommand([command, ...args]: string[]): Founding {
  if (command !== 'create-organization')
    throw misuse([command ? `Unknown command '${command}'` : 'Name a command.']);
  const given = readOptions(args);
  const result = schema.safeParse(given);
  if (!result.success) {
    throw misuse(
      result.error.issues.map(({ path, message }) => {
        const option = String(path[0]);
        return option in given ? `--${option}: ${message}` : `--${option} is missing`;
      }),
    );
  }
  const { 'manager-name': managerName, 'manager-email': managerEmail, ...rest } = result.data;
  return { ...rest, managerName, managerEmail };
}

/**
 * Makes an organization and mails its manager's invite at once, since no server may be running.
 * If the mail fails, the invite stays in the queue and the failure is returned.
 */
export async function createOrganization(
  services: Services,
  founding: Founding,
): Promise<{ orgId: string; mailFailure?: string }> {
  const orgId = randomUUID();
  const transaction = transactionsFor(services, orgId);
  const id = await transaction('write', async (work) => {
    const { member } = await foundOrganization(work, founding);
    return openEnrolment(work, member, 'invite', HEAD_START_MS);
  });
  try {
    await deliverCode({ services, transaction }, { id });
    return { orgId };
  } catch (error) {
    await transaction('write', (work) => queueCode(work, id));
    return { orgId, mailFailure: (error as Error).message };
  }
}
