import { z } from 'zod';
import { EVERYONE, ROLES } from '../roles';
import type { Calls } from './call';
import { id, instant, text } from './fields';

export const emailAddress = text(254)
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address, such as name@example.com'));

export const organization = z.object({
  id,
  name: z.string(),
  currency: z.string(),
  created_at: instant,
});
export type Organization = z.output<typeof organization>;

export const location = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  /** The local hour at which the kitchen's day ends: 0 is midnight, 3 is three in the morning. */
  day_end_hour: z.number(),
});
export type Location = z.output<typeof location>;

export const member = z.object({
  id,
  org_id: id,
  email: z.string(),
  display_name: z.string(),
  role: z.enum(ROLES),
  location_ids: z.array(id),
  active: z.boolean(),
});
export type Member = z.output<typeof member>;

export const identity = z.object({ member, organization, locations: z.array(location) });
export type Identity = z.output<typeof identity>;

export const identityCalls = {
  getMe: {
    summary: 'Read the signed-in member, their organization and their locations',
    method: 'GET',
    path: '/me',
    roles: EVERYONE,
    reply: identity,
  },
} as const satisfies Calls;
