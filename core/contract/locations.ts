import { z } from 'zod';
import { EVERYONE, MANAGERS } from '../roles';
import type { Calls } from './call';
import { idParams, name, text, wholeNumber } from './fields';
import { location } from './identity';
import { pageOf, pageQuery } from './paging';

export const LATEST_DAY_END = 11;

export const locationInput = z.object({
  name,
  timezone: text(60).min(1, 'Choose a time zone'),
  day_end_hour: wholeNumber(0, LATEST_DAY_END).optional(),
});
export type LocationInput = z.output<typeof locationInput>;

export const locationCalls = {
  listLocations: {
    summary: 'List my locations. A manager gets all of them',
    method: 'GET',
    path: '/locations',
    roles: EVERYONE,
    query: pageQuery,
    reply: pageOf(location),
  },
  createLocation: {
    summary: 'Add a location, and assign me to it',
    method: 'POST',
    path: '/locations',
    roles: MANAGERS,
    body: locationInput,
    reply: location,
    status: 201,
  },
  updateLocation: {
    summary: "Change a location. Price dates turn in the first location's time zone",
    method: 'PATCH',
    path: '/locations/:id',
    roles: MANAGERS,
    effect: 'costing',
    params: idParams,
    body: locationInput.partial(),
    reply: location,
  },
  getTimeZones: {
    summary: 'Name the time zones that a location can have',
    method: 'GET',
    path: '/time-zones',
    roles: MANAGERS,
    reply: z.object({ names: z.array(z.string()) }),
  },
} as const satisfies Calls;
