import sharp from 'sharp';

import type { Point } from '@/lib/map/projection';

const FONT_FILES = {
  500: require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  700: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

export interface TextStyle {
  size: number;
  weight: keyof typeof FONT_FILES;
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Also registers the font file with Fontconfig, where the SVG renderer then finds it. */
export async function measureTextWidth(text: string, { size, weight }: TextStyle): Promise<number> {
  const markup = `<span weight="${weight}">${escapeXml(text)}</span>`;
  const image = sharp({
    text: { text: markup, font: `Inter ${size}`, fontfile: FONT_FILES[weight], dpi: 72 },
  });
  return (await image.metadata()).width;
}

export function buildTextSvg(text: string, centre: Point, style: TextStyle): string {
  // Half of Inter's cap height puts the middle of the capitals on `centre`.
  const baseline = centre.y + style.size * 0.364;
  return `<text x="${centre.x}" y="${baseline}" text-anchor="middle" font-family="Inter"
    font-size="${style.size}" font-weight="${style.weight}">${escapeXml(text)}</text>`;
}
