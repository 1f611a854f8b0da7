import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppProviders } from '@/components/common/app-providers';

import { advanceTime, createTestApp } from './test-app';

/** Advances the fake timers and renders the result. */
export function advanceScreenTime(durationMs = 10) {
  return act(() => advanceTime(durationMs));
}

/**
 * Renders the real routes at `url`. Takes the options of createTestApp and returns its result with
 * `onRender`, a mock that is called for each React commit.
 */
export async function renderApp(url, options) {
  const app = await createTestApp(options);
  const onRender = jest.fn();
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={app.services}>
        <Profiler id="routes" onRender={onRender}>
          {children}
        </Profiler>
      </AppProviders>
    ),
  });
  await advanceScreenTime();
  return Object.assign(app, { onRender });
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceScreenTime();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceScreenTime();
}
