import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import manifest from '../package.json';

export interface PhoneBundle {
  platform: string;
  bytes: number;
  /** Relative to the project. */
  sources: string[];
}

/** What `npm run build:native` has left in dist/. */
export function readBundles(): PhoneBundle[] {
  return ['ios', 'android'].map((platform) => {
    const folder = path.join('dist/_expo/static/js', platform);
    const file = path.join(
      folder,
      readdirSync(folder).find((name) => !name.endsWith('.map'))!,
    );
    const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as { sources: string[] };
    return {
      platform,
      bytes: statSync(file).size,
      sources: sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, '')),
    };
  });
}

/** The folder of every package that ships: those in a bundle, and those that bring only native code. */
export function shippedPackages(bundles: readonly PhoneBundle[]): Map<string, string> {
  const direct = Object.keys(manifest.dependencies).map((name) => `node_modules/${name}/`);
  const matches = [...bundles.flatMap(({ sources }) => sources), ...direct].map((source) =>
    /^(?:node_modules\/.*)?node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source),
  );
  return new Map(
    matches
      .flatMap((match): [string, string][] => (match ? [[match[1]!, match[0]]] : []))
      .sort(([a], [b]) => a.localeCompare(b, 'en')),
  );
}
