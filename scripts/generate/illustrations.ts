import { icons as iconSet } from '@iconify-json/fluent-emoji-flat';

import { ILLUSTRATION_NAMES } from '../../src/data/illustrationNames';

import { writeGeneratedFile } from './writeGeneratedFile';

function buildSvg(name: string): string {
  const icon = iconSet.icons[name];
  if (!icon) {
    throw new Error(`Fluent Emoji Flat has no icon with name "${name}"`);
  }
  const viewBox = `0 0 ${icon.width ?? iconSet.width} ${icon.height ?? iconSet.height}`;
  return `<svg viewBox="${viewBox}">${icon.body}</svg>`;
}

const svgByName = Object.fromEntries(ILLUSTRATION_NAMES.map(name => [name, buildSvg(name)]));
writeGeneratedFile(
  'illustrations.ts',
  `export const ILLUSTRATION_SVGS = ${JSON.stringify(svgByName)};`,
);
