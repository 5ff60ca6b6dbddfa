type Names = [RegExp, string][];

// In each list the first match counts, since browsers also name the ones that they descend from.
const APPS: Names = [
  [/CFNetwork/, 'iOS app'],
  [/^okhttp/, 'Android app'],
];
const BROWSERS: Names = [
  [/Edg/, 'Edge'],
  [/SamsungBrowser/, 'Samsung Internet'],
  [/Firefox|FxiOS/, 'Firefox'],
  [/Chrome|CriOS/, 'Chrome'],
  [/Safari/, 'Safari'],
];
const SYSTEMS: Names = [
  [/iPhone/, 'iPhone'],
  [/iPad/, 'iPad'],
  [/Android/, 'Android'],
  [/Windows/, 'Windows'],
  [/Macintosh/, 'Mac'],
  [/CrOS/, 'Chromebook'],
  [/Linux/, 'Linux'],
];

/** A name that a member knows their device by. None of the client's own text gets into it. */
export function deviceName(userAgent: string): string {
  const among = (names: Names): string | undefined =>
    names.find(([pattern]) => pattern.test(userAgent))?.[1];
  const browser = [among(BROWSERS), among(SYSTEMS)].filter(Boolean).join(' on ');
  return among(APPS) ?? (browser || 'Unknown device');
}
