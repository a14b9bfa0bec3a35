import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import { THEMES } from '../src/theme/colors';

const SIDE = 1024;
const light = THEMES.light.colors;
const dark = THEMES.dark.colors;

// `share` is how much of the side the leaf takes. Android may mask all but the middle 61%.
const PICTURES = {
  icon: { ground: light.accent, ink: light.paper, fill: 'none', share: 0.78 },
  'adaptive-icon': { ground: 'none', ink: light.paper, fill: 'none', share: 0.54 },
  'monochrome-icon': { ground: 'none', ink: 'black', fill: 'none', share: 0.54 },
  splash: { ground: 'none', ink: light.accent, fill: light.accentWash, share: 0.9 },
  'splash-dark': { ground: 'none', ink: dark.accent, fill: dark.accentWash, share: 0.9 },
};

const leaf = readFileSync('assets/leaf.svg', 'utf8');

for (const [name, { ground, ink, fill, share }] of Object.entries(PICTURES)) {
  const margin = (SIDE * (1 - share)) / 2;
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <rect width="100%" height="100%" fill="${ground}" />
    <g transform="translate(${margin} ${margin}) scale(${share})" color="${ink}" fill="${fill}">${leaf}</g>
  </svg>`;
  writeFileSync(`assets/${name}.png`, new Resvg(picture).render().asPng());
}
