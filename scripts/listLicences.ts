import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readBundles, shippedPackages } from './bundles';

const texts: string[] = [];

const packages = [...shippedPackages(readBundles())].map(([name, folder]) => {
  const read = (file: string): string => readFileSync(path.join(folder, file), 'utf8');
  const { license } = JSON.parse(read('package.json')) as { license: string };
  const files = readdirSync(folder).filter((file) => /^licen[cs]e/i.test(file));
  // Lines are joined, so that paragraphs wrap to the phone's width.
  const text =
    files
      .map(read)
      .join('\n\n')
      .replaceAll('\r', '')
      .replace(/(?<=\S) *\n *(?=\S)/g, ' ')
      .trim() || `Released under the ${license} licence.`;
  if (!texts.includes(text)) texts.push(text);
  return { name, licence: license, text: texts.indexOf(text) };
});

writeFileSync('assets/licences.json', `${JSON.stringify({ packages, texts }, null, 1)}\n`);
