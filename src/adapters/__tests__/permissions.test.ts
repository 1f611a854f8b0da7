import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { createPermissions } from '../permissions';
import { BLOCKED, DENIED_ONCE, GRANTED, UNDETERMINED } from './fixtures';

jest.mock('expo-battery');
jest.mock('expo-linking');
jest.mock('expo-location');
jest.mock('expo-notifications');
// jest-expo imitates Expo Go, where the import of expo-notifications logs a warning.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const iosModule = { platform: 'ios', isActivityRecognitionAvailable: async () => true };
const androidModule = {
  platform: 'android',
  isActivityRecognitionAvailable: async () => true,
  isBackgroundRestricted: async () => false,
  getSmsPermission: async () => GRANTED,
  requestSmsPermission: jest.fn(),
  requestBatteryExemption: jest.fn(),
};

function getStatus(deviceModule) {
  return createPermissions(deviceModule).getStatus();
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(BLOCKED);
  Location.getMotionActivityPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
});

it.each([
  [GRANTED, 'granted'],
  [UNDETERMINED, 'requestable'],
  [DENIED_ONCE, 'requestable'],
  [BLOCKED, 'blocked'],
])('converts the response %j to the state %s', async (response, expected) => {
  Location.getMotionActivityPermissionsAsync.mockResolvedValue(response);
  expect((await getStatus(iosModule)).states.motion).toBe(expected);
});

it.each([
  ['location', Location.requestForegroundPermissionsAsync],
  ['motion', Location.requestMotionActivityPermissionsAsync],
  ['notifications', Notifications.requestPermissionsAsync],
  ['sms', androidModule.requestSmsPermission],
  ['batteryOptimization', androidModule.requestBatteryExemption],
])('shows the system prompt for %s', async (name, requestPermission) => {
  requestPermission.mockResolvedValue(DENIED_ONCE);
  await createPermissions(androidModule).requestPermission(name);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  it('reports notifications that are granted but switched off as blocked', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ ...GRANTED, status: 'denied' });
    expect((await getStatus(androidModule)).states.notifications).toBe('blocked');
  });

  it.each([
    [true, 'requestable'],
    [false, 'granted'],
  ])('with battery optimisation %s, reports the exemption as %s', async (isEnabled, expected) => {
    isBatteryOptimizationEnabledAsync.mockResolvedValue(isEnabled);
    expect((await getStatus(androidModule)).states.batteryOptimization).toBe(expected);
  });

  it('reports a phone without Google Play services', async () => {
    const deviceModule = { ...androidModule, isActivityRecognitionAvailable: async () => false };
    expect(await getStatus(deviceModule)).toMatchObject({
      isActivityRecognitionAvailable: false,
      states: { motion: 'unsupported' },
    });
  });

  it('reports a background restriction', async () => {
    const deviceModule = { ...androidModule, isBackgroundRestricted: async () => true };
    expect((await getStatus(deviceModule)).isBackgroundRestricted).toBe(true);
  });

  it('opens the location services page', async () => {
    await createPermissions(androidModule).openSettings('locationServices');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describe('on iOS', () => {
  it("reports Android's own permissions as unsupported", async () => {
    const { states } = await getStatus(iosModule);
    expect(states).toMatchObject({ sms: 'unsupported', batteryOptimization: 'unsupported' });
  });

  it.each([
    { areServicesEnabled: false, hasTask: true, expected: 'always' },
    { areServicesEnabled: false, hasTask: false, expected: 'none' },
    { areServicesEnabled: true, hasTask: true, expected: 'none' },
  ])(
    'reads a denial as $expected with areServicesEnabled $areServicesEnabled and hasTask $hasTask',
    async ({ areServicesEnabled, hasTask, expected }) => {
      Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
      Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasTask);
      expect((await getStatus(iosModule)).locationAccess).toBe(expected);
    },
  );

  it("opens the app's settings for location services, which have no public link", async () => {
    await createPermissions(iosModule).openSettings('locationServices');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
