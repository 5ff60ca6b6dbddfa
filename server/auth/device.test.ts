import { expect, test } from 'vitest';
import { deviceName } from './device';

test.each([
  ['iOS app', 'Brunoise/1 CFNetwork/1568.100.1 Darwin/24.0.0'],
  ['Android app', 'okhttp/4.12.0'],
  [
    'Safari on iPhone',
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Safari/604.1',
  ],
  ['Chrome on Android', 'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0.0.0 Mobile Safari/537.36'],
  ['Edge on Windows', 'Mozilla/5.0 (Windows NT 10.0) Chrome/140.0.0.0 Safari/537.36 Edg/140.0.0.0'],
  ['Unknown device', 'Call this number at once'],
])('names %s', (name, userAgent) => {
  expect(deviceName(userAgent)).toBe(name);
});
