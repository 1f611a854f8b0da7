import { buildInactiveEntitlement, buildIncident, INCIDENT_ID } from '@test/support/builders';
import { CAMERA_PHOTO_URI } from '@test/support/claim-adapters';
import { buildDocuments, buildDraft, CLAIM_ID, createClaimRoutes } from '@test/support/claims';
import { advanceScreenTime, fillField, pressButton, renderApp } from '@test/support/render-app';
import { buildProblem, hangRequest } from '@test/support/stub-server';
import { FALLBACK_NUMBER } from '@test/support/test-app';
import { act, screen } from '@testing-library/react-native';

const PLACE_LABEL = 'Where did it happen?';
const INJURIES_LABEL = 'What were your injuries?';
const UPLOAD_ROUTE = 'POST /claims/{id}/documents';

function renderNewClaim(options = {}) {
  return renderApp('/claims/new', { routes: createClaimRoutes(), ...options });
}

function renderDraft(overrides = {}, { routes = {}, ...options } = {}) {
  const claimRoutes = createClaimRoutes(buildDraft(overrides));
  return renderApp(`/claims/${CLAIM_ID}`, { routes: { ...claimRoutes, ...routes }, ...options });
}

async function chooseDate({ adapters }, date) {
  adapters.phone.datePicker.openDialog.mockImplementation((_options, onChange) => onChange(date));
  await pressButton(/^Accident date/);
}

describe('from a crash', () => {
  function renderCrashClaim(existingClaim) {
    const crash = buildIncident({ address: 'N3 at Heidelberg' });
    const routes = { ...createClaimRoutes(existingClaim), 'GET /me/incidents': [crash] };
    return renderApp(`/claims/new?incidentId=${INCIDENT_ID}`, { routes });
  }

  it("saves the crash's date, place and ID", async () => {
    const { server } = await renderCrashClaim();
    await pressButton('Save draft');
    expect(server.listRequests('POST /claims')[0].body).toEqual({
      incidentId: INCIDENT_ID,
      accidentDate: '2027-01-08',
      place: 'N3 at Heidelberg',
      injuries: '',
    });
  });

  it('opens the claim that the crash already has', async () => {
    await renderCrashClaim(buildDraft({ incidentId: INCIDENT_ID }));
    expect(screen).toHavePathname(`/claims/${CLAIM_ID}`);
  });
});

describe('accident date', () => {
  it('is set when an inline calendar is confirmed', async () => {
    await renderNewClaim({
      phoneAdapters: { datePicker: { presentation: 'inline', Calendar: () => null } },
    });
    await pressButton(/^Accident date/);
    await pressButton('Use 8 January 2027');
    expect(screen.getByText('Submit by 8 January 2030')).toBeOnTheScreen();
  });

  it('is refused in the future', async () => {
    await chooseDate(await renderNewClaim(), '2027-01-09');
    expect(screen.getByText("The accident date can't be in the future.")).toBeOnTheScreen();
  });

  it('is within the limit on the last day', async () => {
    await chooseDate(await renderNewClaim(), '2024-01-08');
    expect(screen.getByText('Submit by 8 January 2027')).toBeOnTheScreen();
  });

  it('offers a call from the day after the deadline', async () => {
    const app = await renderNewClaim();
    await chooseDate(app, '2024-01-07');
    await pressButton(/The 3-year limit ended on 7 January 2027/);
    expect(app.getDevice().dialedNumbers).toEqual([FALLBACK_NUMBER]);
  });
});

describe('draft', () => {
  it('is updated, not created again, by a second save', async () => {
    const app = await renderNewClaim();
    await chooseDate(app, '2026-12-01');
    await pressButton('Save draft');
    await fillField(PLACE_LABEL, 'R21');
    await pressButton('Save draft');
    expect(app.server.listRequests('PUT /claims/{id}')).toMatchObject([{ body: { place: 'R21' } }]);
  });

  it('treats text that was typed during a save as unsaved', async () => {
    const respondSlowly = () => new Promise((resolve) => setTimeout(resolve, 1000, buildDraft()));
    await renderDraft({}, { routes: { 'PUT /claims/{id}': respondSlowly } });
    await fillField(PLACE_LABEL, 'R21');
    await pressButton('Save draft');
    await fillField(PLACE_LABEL, 'R21 north');
    await advanceScreenTime(1000);
    expect(screen.getByRole('button', { name: 'Save draft' })).toBeEnabled();
  });

  it('keeps the input after a failed save', async () => {
    await renderDraft(
      {},
      { routes: { 'PUT /claims/{id}': () => buildProblem(500, 'internalError') } },
    );
    await fillField(INJURIES_LABEL, 'Broken wrist');
    await pressButton('Save draft');
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText(INJURIES_LABEL)).toHaveDisplayValue('Broken wrist');
  });

  it('asks before unsaved text is lost', async () => {
    await renderDraft();
    await fillField(INJURIES_LABEL, 'Broken wrist');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes after deletion, also with unsaved text', async () => {
    await renderDraft();
    await fillField(INJURIES_LABEL, 'Broken wrist');
    await pressButton('Delete draft');
    await pressButton('Delete');
    expect(screen).toHavePathname('/');
  });

  it('leads to the plans when the plan has lapsed', async () => {
    await renderDraft({}, { entitlement: buildInactiveEntitlement('planLapsed') });
    await pressButton(/You need an active plan to start or submit/);
    expect(screen).toHavePathname('/plan');
  });
});

describe('submission', () => {
  async function submitClaim() {
    await pressButton('Submit');
    await pressButton('Submit claim');
  }

  it('names a missing field', async () => {
    await renderDraft({ injuries: '' });
    await pressButton('Submit');
    expect(screen.getByText('Describe your injuries.')).toBeOnTheScreen();
  });

  it('saves unsaved text first', async () => {
    const { server } = await renderDraft();
    await fillField(INJURIES_LABEL, 'Broken wrist');
    await pressButton('Submit');
    expect(server.listRequests('PUT /claims/{id}')[0].body.injuries).toBe('Broken wrist');
  });

  it('replaces the form with the timeline', async () => {
    await renderDraft();
    await submitClaim();
    expect(screen.getByRole('heading', { name: 'Submitted' })).toBeOnTheScreen();
  });

  it('offers a call when the server refuses a late claim', async () => {
    const routes = {
      'POST /claims/{id}/submission': () => buildProblem(422, 'claimDeadlinePassed'),
    };
    await renderDraft({}, { routes });
    await submitClaim();
    expect(screen.getByText('Call us on 082 555 0911')).toBeOnTheScreen();
  });

  it('warns about a failed upload', async () => {
    await renderDraft({}, { routes: { [UPLOAD_ROUTE]: () => buildProblem(500, 'internalError') } });
    await pressButton('Choose photos');
    await pressButton('Submit');
    expect(screen.getByText("1 photo wasn't added and will be left out.")).toBeOnTheScreen();
  });

  it('waits for a running upload', async () => {
    await renderDraft({}, { routes: { [UPLOAD_ROUTE]: hangRequest } });
    await pressButton('Choose photos');
    await pressButton('Submit');
    expect(screen.getByRole('button', { name: 'Submit claim' })).toBeDisabled();
  });
});

describe('documents', () => {
  it('creates the draft for the first photo', async () => {
    await chooseDate(await renderNewClaim(), '2026-12-01');
    await pressButton('Choose photos');
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('shows the progress of an upload', async () => {
    const { adapters } = await renderDraft({}, { routes: { [UPLOAD_ROUTE]: hangRequest } });
    await pressButton('Choose photos');
    act(() => adapters.phone.photoFiles.uploadFile.mock.lastCall[1].onProgress(0.4));
    expect(screen.getByRole('progressbar', { name: 'Uploading 40%' })).toBeOnTheScreen();
  });

  it('retries a failed upload', async () => {
    const { adapters } = await renderDraft();
    adapters.phone.photoFiles.uploadFile.mockRejectedValueOnce(new Error('Connection reset'));
    await pressButton('Choose photos');
    await pressButton('Retry upload');
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('removes a stored document', async () => {
    await renderDraft({ documents: buildDocuments(2) });
    await pressButton('Remove document 2');
    await pressButton('Remove');
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('says why an 11th cannot be added', async () => {
    await renderDraft({ documents: buildDocuments(10) });
    expect(screen.getByText(/Your claim has all 10 documents/)).toBeOnTheScreen();
  });

  it('says when the library fails', async () => {
    const { adapters } = await renderDraft();
    adapters.phone.photoLibrary.pickPhotos.mockRejectedValue(new Error('Unreadable asset'));
    await pressButton('Choose photos');
    expect(screen.getByText(/We couldn't open what you chose/)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  async function openCamera(device) {
    const app = await renderDraft({}, { device });
    await pressButton('Take a photo');
    await advanceScreenTime();
    return app;
  }

  it('opens once the permission is granted', async () => {
    await openCamera({ cameraPermission: 'requestable' });
    await pressButton('Continue');
    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
  });

  it('offers the settings once the permission is refused', async () => {
    await openCamera({ promptResponse: 'blocked' });
    await pressButton('Continue');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('uploads an accepted photo', async () => {
    await openCamera({ cameraPermission: 'granted' });
    await pressButton('Take the photo');
    await pressButton('Use photo');
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('deletes a photo that is retaken', async () => {
    const { adapters } = await openCamera({ cameraPermission: 'granted' });
    await pressButton('Take the photo');
    await pressButton('Retake');
    expect(adapters.phone.photoFiles.deleteCachedFile).toHaveBeenCalledWith(CAMERA_PHOTO_URI);
  });
});
