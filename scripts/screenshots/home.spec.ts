import { runSimulatorControls } from '@test/e2e/support/actions';
import { test } from '@test/e2e/support/fixtures';

import { captureScreen } from './capture-screen';

const CONTROLS_BY_STATE = {
  idle: [],
  driving: ['Drive', 'Skip 5 min'],
  limited: ['Background restricted'],
  'location-denied': ['Location while using'],
  'low-battery': ['All granted', '8%'],
  'plan-lapsed': ['80%', 'Lapse the plan'],
};

test('Home', async ({ openApp }) => {
  const driver = await openApp('Driver');
  for (const [state, labels] of Object.entries(CONTROLS_BY_STATE)) {
    await runSimulatorControls(driver, ...labels);
    await captureScreen(driver, `home-${state}`);
  }
});
