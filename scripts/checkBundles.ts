import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import licences from '../assets/licences.json';
import { readBundles, shippedPackages } from './bundles';

const LARGEST_BYTES = 5_500_000;

const bundles = readBundles();
for (const { platform, bytes, sources } of bundles) {
  console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB from ${sources.length} modules`);
  assert(sources.includes('src/device/usePhoneDevice.ts'), 'The bundle lacks the real device.');
  assert.deepEqual(
    sources.filter((source) => /^(dev|test|e2e|bench)\//.test(source)),
    [],
    'Test aids are in the bundle.',
  );
  assert(bytes <= LARGEST_BYTES, 'The bundle has outgrown its budget.');
}

const assets = Object.values(
  JSON.parse(readFileSync('dist/assetmap.json', 'utf8')) as Record<
    string,
    { name: string; type: string }
  >,
);
const typography = readFileSync('src/theme/typography.ts', 'utf8');
assert.deepEqual(
  assets.filter(({ name, type }) => type === 'ttf' && !typography.includes(`'${name}'`)),
  [],
  'Unused fonts are in the bundle.',
);

assert.deepEqual(
  licences.packages.map(({ name }) => name),
  [...shippedPackages(bundles).keys()],
  'The Licences screen is out of date: run `npm run licences`.',
);
