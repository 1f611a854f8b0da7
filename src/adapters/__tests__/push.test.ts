import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createI18n } from '@/lib/i18n';

import { createPush } from '../push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const push = createPush(createI18n().t);
const CLAIM_NOTIFICATION = { request: { content: { data: { claimId: 'claim-1' } } } };

function subscribeHandler(launchResponse = null) {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  push.onMessage(handler);
  return handler;
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

it.each(['ios', 'android'])('resolves with the device token on %s', async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(await push.registerDevice()).toEqual({ platform, token: 'device-token' });
});

it('creates the channel on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await push.registerDevice();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'claimUpdates',
    expect.objectContaining({ name: 'Claim updates' }),
  );
});

it('reports a message that arrives in the foreground', () => {
  const handler = subscribeHandler();
  const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;
  listener(CLAIM_NOTIFICATION);
  expect(handler.mock.calls).toEqual([[{ claimId: 'claim-1', isTapped: false }]]);
});

it('reports a tap', () => {
  const handler = subscribeHandler();
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ notification: CLAIM_NOTIFICATION });
  expect(handler.mock.calls).toEqual([[{ claimId: 'claim-1', isTapped: true }]]);
});

describe('the response that launched the app', () => {
  it('is reported as a tap', () => {
    const handler = subscribeHandler({ notification: CLAIM_NOTIFICATION });
    expect(handler.mock.calls).toEqual([[{ claimId: 'claim-1', isTapped: true }]]);
  });

  it('is cleared, so that a reload does not repeat it', () => {
    subscribeHandler({ notification: CLAIM_NOTIFICATION });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('is left for the notifier when it belongs to a crash alert', () => {
    subscribeHandler({ notification: { request: { content: { data: { incidentId: '1' } } } } });
    expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  });
});
