import { expect } from '@playwright/test';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Presses the simulator's controls in order, then closes the simulator. */
export async function runSimulatorControls(page, ...labels) {
  const panel = page.getByRole('dialog', { name: 'Simulator' });
  for (const label of labels) {
    if (!(await panel.isVisible())) {
      await getButton(page, 'Simulator').click();
    }
    await getButton(panel, label).click();
    if (label === 'Crash') {
      await expect(panel).toBeHidden();
    }
  }
  if (await panel.isVisible()) {
    await getButton(panel, 'Dismiss').click();
    await expect(panel).toBeHidden();
  }
}

/** Crashes and waits for the countdown. */
export async function simulateCrash(page) {
  await runSimulatorControls(page, 'Crash', 'Skip 10 s');
  await expect(page.getByRole('heading', { name: 'Were you in a crash?' })).toBeVisible();
}

export async function holdEmergencyButton(page) {
  await getButton(page, 'Emergency').hover();
  await page.mouse.down();
  await page.waitForURL(/\/incident\//);
  await page.mouse.up();
}

export async function listSms(server) {
  return (await fetch(`${server.url}/dev/sms`)).json();
}

/** Signs in from the welcome screen, with the code from the newest SMS. */
export async function signInWithCode(page, server, phone) {
  await getButton(page, 'Get started').click();
  await page.getByLabel('Mobile number').fill(phone);
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill((await listSms(server)).at(-1).body.slice(0, 6));
}
