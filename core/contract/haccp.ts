import { z } from 'zod';
import { EVERYONE } from '../roles';
import { calendarCalls } from './calendar';
import type { Calls } from './call';
import { text } from './fields';
import { haccpCheckCalls } from './haccpChecks';
import { haccpTaskCalls } from './haccpTasks';

export const deviceToken = z.object({
  token: text(4096).min(1, 'Send the token'),
  platform: text(20).min(1, 'Name the platform'),
});
export type DeviceToken = z.output<typeof deviceToken>;

export const haccpCalls = {
  ...calendarCalls,
  ...haccpTaskCalls,
  ...haccpCheckCalls,
  saveDeviceToken: {
    summary: "Store this device's push token, for as long as this sign-in lasts",
    method: 'PUT',
    path: '/device-token',
    roles: EVERYONE,
    body: deviceToken,
    reply: deviceToken,
  },
} as const satisfies Calls;
