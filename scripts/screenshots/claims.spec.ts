import { expect } from '@playwright/test';
import { getButton, runSimulatorControls, simulateCrash } from '@test/e2e/support/actions';
import {
  buildPhotoFile,
  buildTextFile,
  chooseAccidentDate,
  choosePhotos,
  fillNewClaim,
  INJURIES,
  MAX_DOCUMENT_BYTES,
  openClaims,
} from '@test/e2e/support/claims';
import { PHONE_VIEWPORT, test } from '@test/e2e/support/fixtures';

import { captureScreen } from './capture-screen';

async function scrollToTop(locator) {
  await locator.evaluate((element) => element.scrollIntoView());
}

test('Claims: list and form', async ({ openApp }) => {
  const member = await openApp('Family member');
  await openClaims(member);
  await captureScreen(member, 'claims-empty');
  await getButton(member, 'Start a claim').click();
  await captureScreen(member, 'claim-form-new');
  await getButton(member, /^Accident date/).click();
  await captureScreen(member, 'claim-form-date');
  await getButton(member, /^Use /).click();
  await getButton(member, 'Submit').click();
  await captureScreen(member, 'claim-form-incomplete');
  await member.getByLabel('Where did it happen?').fill('N3 at Van Reenen');
  await member.getByLabel('What were your injuries?').fill(INJURIES);
  await chooseAccidentDate(member, 1200);
  await captureScreen(member, 'claim-form-deadline-passed');
  await getButton(member, 'Submit').click();
  await getButton(member, 'Submit claim').click();
  await captureScreen(member, 'claim-submit-refused');
  await getButton(member, 'Keep editing').click();
  await getButton(member, 'Delete draft').click();
  await captureScreen(member, 'claim-delete');
});

test('Claims: documents', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await openClaims(driver);
  await fillNewClaim(driver);
  await runSimulatorControls(driver, 'Refuse');
  await getButton(driver, 'Take a photo').click();
  await captureScreen(driver, 'claim-camera-permission');
  await getButton(driver, 'Continue').click();
  await captureScreen(driver, 'claim-camera-blocked');
  await getButton(driver, 'Cancel').click();
  await runSimulatorControls(driver, 'Allow');
  await getButton(driver, 'Take a photo').click();
  await getButton(driver, 'Open settings').click();
  await captureScreen(driver, 'claim-camera');
  await getButton(driver, 'Take the photo').click();
  await captureScreen(driver, 'claim-camera-review');
  await getButton(driver, 'Use photo').click();

  await choosePhotos(driver, [buildPhotoFile(MAX_DOCUMENT_BYTES + 1), buildTextFile()]);
  await expect(driver.getByText(/That file isn't a photo/)).toBeVisible();
  await scrollToTop(driver.getByRole('heading', { name: 'Documents' }));
  await captureScreen(driver, 'claim-documents-refused');
  await getButton(driver, 'Remove upload').first().click();
  await getButton(driver, 'Remove upload').click();

  await runSimulatorControls(driver, 'Airplane mode');
  await choosePhotos(driver, buildPhotoFile());
  await expect(getButton(driver, 'Retry upload')).toBeVisible();
  await runSimulatorControls(driver, 'Online');
  await driver.route('**/documents', () => undefined);
  await choosePhotos(driver, [buildPhotoFile(), buildPhotoFile()]);
  await expect(driver.getByText('Waiting to upload')).toBeVisible();
  await scrollToTop(driver.getByText(/^Up to 10 photos/));
  await captureScreen(driver, 'claim-documents-uploading');
  await getButton(driver, 'View document 1').click();
  await captureScreen(driver, 'claim-document-viewer');
  await getButton(driver, 'Zoom in').click();
  await captureScreen(driver, 'claim-document-zoomed');
});

test('Claims: from a crash to the board', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await simulateCrash(driver);
  await getButton(driver, 'Get help').click();
  await driver.waitForURL(/\/incident\//);
  await driver.goto(new URL('/claims', driver.url()).href);
  await expect(getButton(driver, /^Crash on/).first()).toBeVisible();
  await captureScreen(driver, 'claims-list');
  await getButton(driver, /^Crash on/)
    .first()
    .click();
  await captureScreen(driver, 'claim-form-from-crash');
  await driver.getByLabel('What were your injuries?').fill(INJURIES);
  await choosePhotos(driver, Array(4).fill(buildPhotoFile()));
  await expect(driver.getByText('4 of 10')).toBeVisible();
  await getButton(driver, 'Submit').click();
  await captureScreen(driver, 'claim-submit');
  await getButton(driver, 'Submit claim').click();
  await expect(driver.getByRole('heading', { name: 'Submitted' })).toBeVisible();
  await scrollToTop(driver.getByRole('heading', { name: 'The accident' }));
  await captureScreen(driver, 'claim-details');

  const handler = await openApp('Claims handler');
  await getButton(handler.getByRole('region', { name: 'Submitted' }), /Thandi/).click();
  await captureScreen(handler, 'claims-board-claim');
  await getButton(handler, 'Reject').click();
  await handler
    .getByLabel('Reason')
    .fill('The police report shows that no other vehicle was at fault.');
  await captureScreen(handler, 'claims-board-reject');
  await getButton(handler, 'Reject claim').click();
  await scrollToTop(driver.getByRole('heading', { name: 'Rejected' }));
  await captureScreen(driver, 'claim-rejected');
});

test('Claims: offline and without a plan', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await openClaims(driver);
  await runSimulatorControls(driver, 'Lapse the plan');
  await expect(driver.getByText('See plans').last()).toBeVisible();
  await captureScreen(driver, 'claims-no-plan');
  await runSimulatorControls(driver, 'Airplane mode');
  await getButton(driver, /^In review/).click();
  await captureScreen(driver, 'claim-offline');
  await runSimulatorControls(driver, 'Online');
  await expect(driver.getByRole('heading', { name: 'In review' })).toBeVisible();
  await captureScreen(driver, 'claim-timeline');
});

test('Claims: board', async ({ openApp, server }) => {
  const handler = await openApp('Claims handler');
  await expect(getButton(handler, /Annelie/)).toBeVisible();
  await captureScreen(handler, 'claims-board');
  await handler.setViewportSize(PHONE_VIEWPORT);
  await captureScreen(handler, 'claims-board');
  await getButton(handler, /Annelie/).click();
  await captureScreen(handler, 'claims-board-claim');
  await getButton(handler, 'Start review').click();
  const colleague = await openApp('Claims handler');
  await getButton(colleague, /Annelie/).click();
  await getButton(colleague, 'Start review').click();
  await getButton(colleague, 'Move to In review').click();
  await expect(getButton(colleague, 'Mark lodged')).toBeVisible();
  await getButton(handler, 'Move to In review').click();
  await captureScreen(handler, 'claims-board-stale');
  await getButton(handler, 'View the updated claim').click();
  await getButton(handler, 'Back to the board').click();
  await handler.waitForURL(/\/claims$/);

  const emptyPage = { items: [], totalCount: 0, nextCursor: null };
  const handlersByState = {
    empty: (route) => route.fulfill({ json: emptyPage }),
    error: (route) => route.fulfill({ status: 500, json: { code: 'internalError' } }),
    loading: () => undefined,
  };
  for (const [state, handleRoute] of Object.entries(handlersByState)) {
    await handler.route(`${server.url}/claims-board/*`, handleRoute);
    await handler.reload();
    await expect(handler.getByRole('heading', { name: 'Claims board' })).toBeVisible();
    await captureScreen(handler, `claims-board-${state}`);
  }
});
