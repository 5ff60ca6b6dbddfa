const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const words = (text) => text.split(' ');

const NO_ID = '00000000-0000-0000-0000-000000000000';

/** Values of the wrong type, and values of the right one that stand at or past its edge. */
export const AWKWARD = [
  ...[undefined, null, true, false, [], [[]], [null], {}, { toString: 1 }, { length: 1e9 }],
  ...[0, -1, 1, 7, 11, 1.5, 1e-7, 1e21, 100_000, 2 ** 31 - 1, 2 ** 31],
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\u202e\u200b', '\u0301', 'a\r\nb: c'],
  ...['🍋'.repeat(100), 'İ'.repeat(40), '\ufdfa'.repeat(200), 'x'.repeat(5001)],
  ...words(`__proto__ constructor toString null % _ \\ ' " $1 :id {a,b} =1+1 ../.. <b> (`),
  ...words('0 -0 -1 00.10 1e3 1e999999999 NaN Infinity 0x10 1/0 1,5 .5 ١٢ 1 99 100'),
  ...words('0.000000000001 0.0000000000001 999999999999.999999999999 99.999999999999'),
  '9'.repeat(400),
  ...words('2027-02-29 2027-13-01 0000-01-01 1900-01-01 2999-12-31 9999-12-31 2027-03-28 infinity'),
  ...words('1900-01-01T00:00:00+23:59 2999-12-31T23:59:59-23:59 2027-02-30T08:00:00Z'),
  ...words('1900-01-01T00:00:00+14:00 2999-12-31T23:59:59-12:00 2027-03-10T23:59:60Z'),
  ...words('2027-03-10T11:59:59.99999999999999Z 2027-03-10T11:00Z +275760-09-13T00:00:00Z'),
  ...words('00:00 23:59 24:00 Pacific/Kiritimati Etc/GMT+12 +23:59 Mars/Olympus'),
  ...words('g ml piece portion batch gal dish sub temperature weekly accept new invoice cook'),
  ...[1, 2, 3].flatMap((length) =>
    ['x', '\0', '1e999', NO_ID].map((key) => cursorOf(Array(length).fill(key))),
  ),
  ...[cursorOf({}), NO_ID, 'a@example.com', `${'a'.repeat(240)}@example.com`],
];

/** Every copy of `whole` in which one part, at any depth, is replaced, or one list is repeated. */
export function variantsOf(whole, values) {
  if (whole === null || typeof whole !== 'object') return [];
  const changed = Object.entries(whole).flatMap(([key, part]) =>
    [...values, ...variantsOf(part, values)].map((value) =>
      Array.isArray(whole) ? whole.with(key, value) : { ...whole, [key]: value },
    ),
  );
  return Array.isArray(whole) ? [...changed, [...whole, ...whole]] : changed;
}

const json = (body, more) => ({ body, headers: { 'Content-Type': 'application/json', ...more } });
const form = (body, type = 'multipart/form-data; boundary=b') => ({
  body,
  headers: { 'Content-Type': type },
});
const part = (names, content = 'a,b') =>
  `--b\r\nContent-Disposition: form-data; ${names}\r\n\r\n${content}\r\n`;
const FILE = 'name="file"; filename="a.csv"';

/** Requests that go wrong before any field is looked at. */
export const BROKEN_BODIES = [
  ...['{', 'null', '[]', '{"a":1e999}', '['.repeat(50_000) + ']'.repeat(50_000)].map((text) =>
    json(text),
  ),
  json('{"__proto__":{"polluted":1},"constructor":{"prototype":{"polluted":1}}}'),
  json(Buffer.from([0xff, 0xfe, 0x7b])),
  json('{}', { 'Content-Encoding': 'gzip' }),
  json('{}', { 'Content-Type': 'application/json; charset=none' }),
  form('--b--', 'multipart/form-data'),
  form(part(FILE)),
  form('--b\r\n no header\r\n\r\n--b--'),
  ...[
    part(FILE) + part(FILE),
    part(FILE, ''),
    part(FILE, 'PK\x03\x04'),
    part(FILE, 'RIFF\0\0\0\0WEBPVP8 '),
    part('name=""'),
    part('name="__proto__[polluted]"') + part('name="a[4294967294]"') + part('name="a[]"'),
    part(`name="file"; filename*=utf-8''%00%0D%0A%ED%A0%80`),
    part(`name="file"; filename="${'🍋'.repeat(150)}x"`),
  ].map((parts) => form(`${parts}--b--`)),
];

/** Sends what the app's own client would not. Half a character goes as bytes that are no UTF-8. */
export async function sendRaw({ url, token }, call, { params, query, body, raw }) {
  const spell = (value) => {
    const text = typeof value === 'string' ? value : String(JSON.stringify(value));
    return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
  };
  const search = Object.entries(query ?? {}).flatMap(([key, value]) =>
    [value ?? []].flat().map((item) => `${spell(key)}=${spell(item)}`),
  );
  const path = call.path.replace(/:(\w+)/g, (_, name) => spell(params[name]));
  const content = call.method === 'GET' ? {} : (raw ?? json(JSON.stringify(body)));
  const response = await fetch(`${url}/api${path}?${search.join('&')}`, {
    method: call.method,
    body: content.body,
    headers: { ...content.headers, Authorization: `Bearer ${token}` },
  });
  return { status: response.status, said: await response.text() };
}
