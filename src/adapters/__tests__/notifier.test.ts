import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createI18n } from '@/lib/i18n';

import { createNotifier } from '../notifier';

jest.mock('expo-notifications');
// jest-expo imitates Expo Go, where the import of expo-notifications logs a warning.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const INCIDENT_ID = 'incident-1';
const KINDS = ['crashAlert', 'deliveryStatus', 'detectionStatus'];
const CONTENT = { title: 'Title', body: 'Body', incidentId: INCIDENT_ID };
const { t } = createI18n();

/** Returns the request that expo-notifications received. */
async function showNotification(kind) {
  await createNotifier(t).showNotification(kind, CONTENT);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function findChannel(channelId) {
  return Notifications.setNotificationChannelAsync.mock.calls.find(([id]) => id === channelId)?.[1];
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('showNotification', () => {
  it.each(KINDS)('reuses the identifier %s, which replaces the previous one', async (kind) => {
    expect((await showNotification(kind)).identifier).toBe(kind);
  });

  it.each(KINDS)('makes %s time-sensitive', async (kind) => {
    expect((await showNotification(kind)).content.interruptionLevel).toBe('timeSensitive');
  });

  it('gives a crash alert two actions that need no unlock', async () => {
    const { content } = await showNotification('crashAlert');
    const options = { opensAppToForeground: false, isAuthenticationRequired: false };
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      content.categoryIdentifier,
      [
        { identifier: 'ok', buttonTitle: "I'm OK", options },
        { identifier: 'help', buttonTitle: 'Get help', options },
      ],
    );
  });

  it('presents a notification that arrives in the foreground', async () => {
    createNotifier(t);
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    const behavior = await handler.handleNotification();
    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  it('shows a notification after the setup has failed', async () => {
    jest.spyOn(console, 'warn').mockReturnValue();
    Notifications.setNotificationCategoryAsync.mockRejectedValue(new Error('Storage is full'));
    expect((await showNotification('crashAlert')).content.title).toBe('Title');
  });

  it('shows a notification after the previous one has failed', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not authorised'));
    const notifier = createNotifier(t);
    await expect(notifier.showNotification('detectionStatus', CONTENT)).rejects.toThrow();
    await notifier.showNotification('crashAlert', CONTENT);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });
});

describe('dismissNotification', () => {
  it('dismisses the notification of its kind', async () => {
    await createNotifier(t).dismissNotification('crashAlert');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('crashAlert');
  });

  it('waits for a notification that is still being scheduled', async () => {
    Notifications.scheduleNotificationAsync.mockReturnValue(new Promise(() => {}));
    const notifier = createNotifier(t);
    notifier.showNotification('crashAlert', CONTENT);
    notifier.dismissNotification('crashAlert');
    await jest.runAllTimersAsync();
    expect(Notifications.dismissNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it.each(KINDS)('has created the channel of %s when it is shown', async (kind) => {
    const { trigger } = await showNotification(kind);
    expect(findChannel(trigger.channelId)).toBeDefined();
  });

  it('plays a crash alert on the alarm stream at maximum importance', async () => {
    const { trigger } = await showNotification('crashAlert');
    expect(findChannel(trigger.channelId)).toMatchObject({
      importance: Notifications.AndroidImportance.MAX,
      sound: 'alarm.wav',
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    });
  });
});

describe('onCrashResponse', () => {
  function receiveResponse(actionIdentifier, request) {
    const listener = jest.fn();
    createNotifier(t).onCrashResponse(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse({ actionIdentifier, notification: { request } });
    return listener;
  }

  it.each(['ok', 'help'])("reports the action %s with the alert's incident", async (action) => {
    const listener = receiveResponse(action, await showNotification('crashAlert'));
    expect(listener).toHaveBeenCalledWith(INCIDENT_ID, action);
  });

  it('ignores a tap on the alert itself', async () => {
    const request = await showNotification('crashAlert');
    const listener = receiveResponse(Notifications.DEFAULT_ACTION_IDENTIFIER, request);
    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores an action on a notification with no incidentId', () => {
    expect(receiveResponse('ok', { content: {} })).not.toHaveBeenCalled();
  });

  it('reports the action that launched the process', async () => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      actionIdentifier: 'ok',
      notification: { request: await showNotification('crashAlert') },
    });
    const listener = jest.fn();
    createNotifier(t).onCrashResponse(listener);
    expect(listener).toHaveBeenCalledWith(INCIDENT_ID, 'ok');
  });
});
