import { buildInactiveEntitlement } from '@test/support/builders';
import { MEDICAL_ID } from '@test/support/console-fixtures';
import { buildProfileRoutes, EMPTY_MEDICAL_ID } from '@test/support/medical-ids';
import { advanceScreenTime, fillField, pressButton, renderApp } from '@test/support/render-app';
import { buildProblem, hangRequest } from '@test/support/stub-server';
import { act, fireEvent, screen } from '@testing-library/react-native';

const PREVIEW_CAPTION = 'What responders see in an emergency';

function renderTab(medicalId = MEDICAL_ID, options = {}) {
  return renderApp('/medical-id', { routes: buildProfileRoutes(medicalId), ...options });
}

async function openForm(medicalId = MEDICAL_ID) {
  const app = await renderTab(medicalId);
  await pressButton('Edit');
  return app;
}

function getSavedInput({ server }) {
  return server.listRequests('PUT /me/medical-id')[0]?.body;
}

async function addContact(order, name, phone) {
  await pressButton('Add a contact');
  await fillField(`Name of contact ${order}`, name);
  await fillField(`Phone number of contact ${order}`, phone);
}

describe('tab', () => {
  it('previews the stored details', async () => {
    await renderTab();
    for (const text of ['ID 900101 5009 086', 'O+', 'Penicillin', 'Spouse · 082 555 0102']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('prompts for the details while it is empty', async () => {
    await renderTab(EMPTY_MEDICAL_ID);
    await pressButton('Fill in your Medical ID');
    expect(screen.getByLabelText('ID number')).toHaveDisplayValue('');
  });

  it('offers no form while the details load', async () => {
    await renderTab(hangRequest);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('loads again after a failure', async () => {
    const { server } = await renderTab(() => buildProblem(500, 'internalError'));
    server.routes['GET /me/medical-id'] = MEDICAL_ID;
    await pressButton('Try again');
    expect(screen.getByText('Penicillin')).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    await renderTab(MEDICAL_ID, { device: { isOnline: false } });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('says that agents cannot see it without a plan', async () => {
    await renderTab(MEDICAL_ID, { entitlement: buildInactiveEntitlement('noPlan') });
    expect(screen.getByText(/only while you have an active plan/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('returns to the preview, which shows the change', async () => {
    await openForm();
    fireEvent.press(screen.getByRole('radio', { name: 'AB negative' }));
    await pressButton('Save');
    expect(screen.getByLabelText('Blood type: AB negative')).toBeOnTheScreen();
  });

  it('is blocked by a 12-digit ID number', async () => {
    const app = await openForm();
    await fillField('ID number', '900101500908');
    await pressButton('Save');
    expect(screen.getByText(/An ID number has 13 digits/)).toBeOnTheScreen();
    expect(getSavedInput(app)).toBeUndefined();
  });

  it('keeps the input and gives the reason when it fails', async () => {
    const app = await openForm();
    await fillField('Notes', 'Wears contact lenses');
    await act(() => app.setDevice({ isOnline: false }));
    await pressButton('Save');
    expect(screen.getByText(/We can't reach Siyeza/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Wears contact lenses');
  });

  it("corrects the account's name", async () => {
    const { services } = await openForm();
    await fillField('Full name', "Zoë O'Neil-Mokoena");
    await pressButton('Save');
    expect(services.stores.session.getState().user.fullName).toBe("Zoë O'Neil-Mokoena");
  });
});

describe('consent', () => {
  it('is sent with the first save', async () => {
    const app = await openForm(EMPTY_MEDICAL_ID);
    await pressButton('Save');
    await pressButton('Agree and save');
    expect(getSavedInput(app).hasConsented).toBe(true);
  });

  it('saves nothing when it is refused', async () => {
    const app = await openForm(EMPTY_MEDICAL_ID);
    await pressButton('Save');
    await pressButton('Cancel');
    expect(getSavedInput(app)).toBeUndefined();
  });
});

describe('lists', () => {
  it('turns the text into a chip on return', async () => {
    await openForm();
    await fillField('Allergies', 'Bee stings');
    fireEvent(screen.getByLabelText('Allergies'), 'submitEditing');
    await advanceScreenTime();
    expect(screen.getByRole('button', { name: 'Remove Bee stings' })).toBeOnTheScreen();
  });

  it('saves text that is still in the box', async () => {
    const app = await openForm();
    await fillField('Conditions', 'Epilepsy');
    await pressButton('Save');
    expect(getSavedInput(app).conditions).toEqual(['Asthma', 'Epilepsy']);
  });

  it('removes a chip', async () => {
    const app = await openForm();
    await pressButton('Remove Penicillin');
    await pressButton('Save');
    expect(getSavedInput(app).allergies).toEqual(['Latex']);
  });

  it('shows an inline error for an entry of 101 characters', async () => {
    await openForm();
    await fillField('Medications', 'a'.repeat(101));
    await pressButton('Add medication');
    expect(screen.getByText('Use 100 characters or fewer.')).toBeOnTheScreen();
  });
});

describe('contacts', () => {
  it("opens a new contact from the preview's row", async () => {
    await renderTab();
    await pressButton(/Add a contact/);
    expect(screen.getByLabelText('Name of contact 2')).toHaveDisplayValue('');
  });

  it('saves them in the chosen order', async () => {
    const app = await openForm();
    await addContact(2, 'Grace', '011 555 0106');
    await pressButton('Move contact 2 up');
    await pressButton('Save');
    expect(getSavedInput(app).contacts.map(({ name }) => name)).toEqual(['Grace', 'Sipho Mokoena']);
  });

  it('removes a contact', async () => {
    const app = await openForm();
    await pressButton('Remove contact 1');
    await pressButton('Save');
    expect(getSavedInput(app).contacts).toEqual([]);
  });

  it('offers no fourth contact', async () => {
    await openForm();
    await pressButton('Add a contact');
    await pressButton('Add a contact');
    expect(screen.queryByRole('button', { name: 'Add a contact' })).toBeNull();
  });

  it('shows an inline error for a short phone number', async () => {
    await openForm();
    await addContact(2, 'Grace', '011 555');
    await pressButton('Save');
    expect(screen.getByText(/Enter a 10-digit South African number/)).toBeOnTheScreen();
  });
});

describe('leaving the form', () => {
  async function leaveChangedForm() {
    await openForm();
    await fillField('Allergies', 'Bee stings');
    await pressButton('Back');
  }

  it('asks nothing when it is unchanged', async () => {
    await openForm();
    await pressButton('Back');
    expect(screen.getByText(PREVIEW_CAPTION)).toBeOnTheScreen();
  });

  it('keeps the input on "Keep editing"', async () => {
    await leaveChangedForm();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Allergies')).toHaveDisplayValue('Bee stings');
  });

  it('returns to the preview on "Discard changes"', async () => {
    await leaveChangedForm();
    await pressButton('Discard changes');
    expect(screen.getByText(PREVIEW_CAPTION)).toBeOnTheScreen();
  });
});
