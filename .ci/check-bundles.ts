import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const BUNDLES = [
  'server',
  'web/_expo/static/js/web',
  'native/_expo/static/js/ios',
  'native/_expo/static/js/android',
];

// A bundle's source map lists every file that went into it.
for (const bundle of BUNDLES) {
  const ours = readdirSync(`dist/${bundle}`)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(`dist/${bundle}/${file}`, 'utf8')).sources)
    .filter((source) => !source.includes('node_modules/'));
  assert(
    ours.some((source) => source.includes('core/costing/')),
    `${bundle} lists none of our code`,
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)(dev|test|bench)\/|\.test\./.test(source)),
    [],
  );
  console.log(`${bundle}: ${ours.length} files of ours, none from dev, test or bench`);
}
