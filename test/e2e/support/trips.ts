import { getButton, runSimulatorControls } from './actions';

export function getTripRows(page) {
  return getButton(page, /^\d\d:\d\d – \d\d:\d\d/);
}

export async function openTripsTab(page) {
  await page.getByRole('tab', { name: 'Trips' }).click();
}

/** Drives for five minutes, then stands still until the trip ends. */
export async function simulateTrip(page) {
  await runSimulatorControls(page, 'Drive', 'Skip 5 min', 'Stop', 'Skip 5 min', 'Skip 30 s');
}
