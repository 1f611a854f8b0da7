import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { getButton } from './actions';

export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
export const PLACE = 'R21 at Olifantsfontein';
export const INJURIES = 'A broken ankle and bruised ribs. Four weeks off work.';

const SAMPLE_IMAGE = readFileSync(
  path.join(__dirname, '../../../server/dev/seed/sample-document.png'),
);

/** A valid PNG, padded with zeros to `sizeBytes`. */
export function buildPhotoFile(sizeBytes = SAMPLE_IMAGE.length) {
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.concat([SAMPLE_IMAGE], sizeBytes),
  };
}

/** Text with the name and the type of a photo. */
export function buildTextFile() {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not an image') };
}

export async function openClaims(page) {
  await getButton(page, /Road accident claims/).click();
  await expect(page.getByText('We handle your claim, free')).toBeVisible();
}

export async function chooseAccidentDate(page, ageDays) {
  await getButton(page, /^Accident date/).click();
  await page
    .getByLabel('Date', { exact: true })
    .fill(subDays(new Date(), ageDays).toISOString().slice(0, 10));
  await getButton(page, /^Use /).click();
}

/** Fills in a new claim from the claims list, without saving it. */
export async function fillNewClaim(page) {
  await getButton(page, 'Start a claim').click();
  await chooseAccidentDate(page, 30);
  await page.getByLabel('Where did it happen?').fill(PLACE);
  await page.getByLabel('What were your injuries?').fill(INJURIES);
}

export async function choosePhotos(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photos').click();
  await (await fileChooser).setFiles(files);
}
