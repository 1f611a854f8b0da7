import path from 'node:path';

import sharp from 'sharp';

import { PALETTES } from '@/lib/theme';

const ASSET_DIRECTORY = path.join(__dirname, '..', '..', 'assets');
const { brand, 'brand-accent': accent, white } = PALETTES.light;

interface IconSpec {
  fileName: string;
  size: number;
  /** The mark's share of the image's width. */
  scale: number;
  color: string;
  background: string;
}

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, scale: 0.7, color: accent, background: brand },
  { fileName: 'favicon.png', size: 64, scale: 0.85, color: accent, background: brand },
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.48, color: accent, background: 'none' },
  { fileName: 'splash-icon.png', size: 1024, scale: 0.8, color: accent, background: 'none' },
  { fileName: 'notification-icon.png', size: 96, scale: 1, color: white, background: 'none' },
];

/** A shield with a medical cross, on a 100-unit grid. */
function buildSvg({ size, scale, color, background }: IconSpec): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none"
      stroke="${color}" stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
      <path d="M50 9Q66 21 83 21V53Q83 80 50 92Q17 80 17 53V21Q34 21 50 9Z"/>
      <path d="M50 36V64M36 50H64"/>
    </g>
  </svg>`;
}

for (const icon of ICONS) {
  void sharp(Buffer.from(buildSvg(icon))).toFile(path.join(ASSET_DIRECTORY, icon.fileName));
}
