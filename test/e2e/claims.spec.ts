import { expect } from '@playwright/test';

import { getButton } from './support/actions';
import {
  buildPhotoFile,
  buildTextFile,
  choosePhotos,
  fillNewClaim,
  INJURIES,
  MAX_DOCUMENT_BYTES,
  openClaims,
  PLACE,
} from './support/claims';
import { test } from './support/fixtures';

test('acceptance 11. Claim advanced by handler: when the handler moves the claim to lodged, the user sees the new status and receives a push notification', async ({
  openApp,
}) => {
  const handler = await openApp('Claims handler');
  const driver = await openApp('Driver');

  await test.step('the driver submits a claim with a document', async () => {
    await openClaims(driver);
    await fillNewClaim(driver);
    await choosePhotos(driver, buildPhotoFile());
    await getButton(driver, 'Submit').click();
    await expect(driver.getByText(/with 1 document/)).toBeVisible();
    await getButton(driver, 'Submit claim').click();
    await expect(driver.getByRole('heading', { name: 'Submitted' })).toBeVisible();
    await getButton(driver, 'Back').click();
  });

  await test.step('the handler sees the document and lodges the claim', async () => {
    await handler.bringToFront();
    await getButton(handler.getByRole('region', { name: 'Submitted' }), new RegExp(PLACE)).click();
    await expect(handler.getByAltText('Document 1')).toHaveJSProperty('naturalWidth', 600);
    await getButton(handler, 'Start review').click();
    await getButton(handler, 'Move to In review').click();
    await getButton(handler, 'Mark lodged').click();
    await getButton(handler, 'Move to Lodged').click();
  });

  await test.step('the driver sees the status, and the push opens the claim', async () => {
    await driver.bringToFront();
    await expect(getButton(driver, /^Lodged/)).toBeVisible();
    await getButton(driver, 'Simulator').click();
    await getButton(driver, /Your claim is lodged/).click();
    await expect(driver.getByRole('heading', { name: 'Lodged' })).toBeVisible();
  });
});

test('a refused document shows its reason and leaves the draft intact', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await openClaims(driver);
  await fillNewClaim(driver);

  await test.step('a file one byte over the limit', async () => {
    await choosePhotos(driver, [
      buildPhotoFile(MAX_DOCUMENT_BYTES),
      buildPhotoFile(MAX_DOCUMENT_BYTES + 1),
    ]);
    await expect(driver.getByText(/A document can be at most 10 MB/)).toBeVisible();
    await expect(driver.getByText('1 of 10')).toBeVisible();
  });

  await test.step('a file that is not an image', async () => {
    await choosePhotos(driver, buildTextFile());
    await expect(driver.getByText(/That file isn't a photo/)).toBeVisible();
  });

  await test.step('the 11th document', async () => {
    await choosePhotos(driver, Array(10).fill(buildPhotoFile()));
    await expect(driver.getByText(/A claim can have at most 10 documents/)).toBeVisible();
  });

  await test.step('the server still has the whole draft', async () => {
    await getButton(driver, 'Back').click();
    await driver.waitForURL(/\/claims$/);
    await driver.reload();
    await getButton(driver, /^Draft/).click();
    await expect(driver.getByLabel('What were your injuries?')).toHaveValue(INJURIES);
    await expect(driver.getByText('10 of 10')).toBeVisible();
  });
});

test("another user's claim and its document are refused", async ({ openApp }) => {
  const owner = await openApp('Driver');
  await openClaims(owner);
  const documentRequest = owner.waitForRequest(/\/documents\//);
  await getButton(owner, /^In review/).click();
  const documentUrl = (await documentRequest).url();

  const member = await openApp('Family member');
  const claimRequest = member.waitForRequest(documentUrl.split('/documents/')[0]);
  await member.goto(owner.url());
  const { authorization } = (await claimRequest).headers();

  await expect(member.getByText(/We couldn't find that/)).toBeVisible();
  expect((await fetch(documentUrl, { headers: { authorization } })).status).toBe(404);
});
