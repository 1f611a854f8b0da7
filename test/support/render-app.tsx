import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/common/app-providers';

import { advanceTime, createTestApp } from './test-app';

/** Advances the fake timers and renders the result. */
export function advanceScreenTime(durationMs = 10) {
  return act(() => advanceTime(durationMs));
}

/** Renders the real routes at `url`. Takes the options of createTestApp and returns its result. */
export async function renderApp(url, options) {
  const app = await createTestApp(options);
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={app.services}>{children}</AppProviders>,
  });
  await advanceScreenTime();
  return app;
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceScreenTime();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceScreenTime();
}
