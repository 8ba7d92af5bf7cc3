import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { lightColors } from '@/theme/colors';

interface IconVariant {
  path: string;
  sizePx: number;
  /** The mark's size as a fraction of the image. */
  markScale: number;
  /** The corner radius of the green square in percent; without it the background is transparent. */
  cornerRadius?: number;
}

const ICON_VARIANTS: IconVariant[] = [
  { path: 'assets/icon.png', sizePx: 1024, markScale: 1, cornerRadius: 0 },
  { path: 'assets/splash-icon.png', sizePx: 512, markScale: 1, cornerRadius: 26 },
  { path: 'assets/logo.png', sizePx: 144, markScale: 1, cornerRadius: 26 },
  // Android masks its layers to the central 61 %. The white mark is also the monochrome layer.
  { path: 'assets/adaptive-icon.png', sizePx: 1024, markScale: 0.68 },
  {
    path: 'wear/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.png',
    sizePx: 432,
    markScale: 0.62,
  },
  // watchOS masks the icon to a circle.
  { path: 'assets/watch-icon.png', sizePx: 1024, markScale: 0.88, cornerRadius: 0 },
];

const markSvg = readFileSync('assets/mark.svg', 'utf8');

for (const { path, sizePx, markScale, cornerRadius } of ICON_VARIANTS) {
  const offset = 50 * (1 - markScale);
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${lightColors.brand}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${background}
    <g transform="translate(${offset} ${offset}) scale(${markScale})">${markSvg}</g></svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render();
  writeFileSync(path, image.asPng());
}
