import sharp from 'sharp';

const SVG_DPI = 72;
/** At 2, the tiles would exceed their budget of 5 MB. */
const PIXELS_PER_POINT = 1.5;
const CHANNEL_COUNT = 4;
/** Leaves four levels of opacity. */
const ALPHA_STEP = 255 / 3;

interface EncodedTile {
  webp: Buffer;
  /** The fraction of the pixels that are not transparent. */
  coverage: number;
}

/** `pixel` and the result are 0xRRGGBBAA. */
function quantisePixel(pixel: number, palette: string[]): number {
  const alpha = Math.round((pixel & 0xff) / ALPHA_STEP) * ALPHA_STEP;
  const computeDistance = (color: number): number =>
    Math.hypot(...[24, 16, 8].map((bits) => ((pixel >>> bits) & 0xff) - ((color >>> bits) & 0xff)));
  const nearestColor = palette
    .map((hexColor) => parseInt(`${hexColor.slice(1)}00`, 16))
    .reduce((best, color) => (computeDistance(color) < computeDistance(best) ? color : best));
  return alpha === 0 ? 0 : nearestColor + alpha;
}

/** sharp's own quantiser picks a palette per image, so neighbouring tiles would not match. */
function quantisePixels(pixels: Buffer, palette: string[]): void {
  const cache = new Map<number, number>();
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const pixel = pixels.readUInt32BE(offset);
    if (pixel !== 0) {
      const quantisedPixel = cache.get(pixel) ?? quantisePixel(pixel, palette);
      cache.set(pixel, quantisedPixel);
      pixels.writeUInt32BE(quantisedPixel, offset);
    }
  }
}

function countVisiblePixels(pixels: Buffer): number {
  let count = 0;
  for (let offset = CHANNEL_COUNT - 1; offset < pixels.length; offset += CHANNEL_COUNT) {
    count += pixels[offset] === 0 ? 0 : 1;
  }
  return count;
}

/** With a small `palette`, lossless WebP is both sharper and smaller than lossy WebP. */
export async function encodeTile(svg: string, palette: string[]): Promise<EncodedTile> {
  const image = sharp(Buffer.from(svg), { density: SVG_DPI * PIXELS_PER_POINT });
  const { data: pixels, info } = await image.raw().toBuffer({ resolveWithObject: true });
  quantisePixels(pixels, palette);
  const { width, height } = info;
  const webp = await sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
    .webp({ lossless: true, effort: 6 })
    .toBuffer();
  return { webp, coverage: countVisiblePixels(pixels) / (width * height) };
}
