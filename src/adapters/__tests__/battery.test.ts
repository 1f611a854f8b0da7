import * as Battery from 'expo-battery';

import { deviceBattery } from '../battery';

jest.mock('expo-battery');

it.each([
  [-1, null],
  [0, 0],
  [Math.fround(0.09), 9],
  [Math.fround(0.1), 10],
  [1, 100],
])('converts batteryLevel %s to levelPercent %s', async (batteryLevel, expected) => {
  Battery.getPowerStateAsync.mockResolvedValue({ batteryLevel });
  expect((await deviceBattery.getStatus()).levelPercent).toBe(expected);
});

it.each([
  ['CHARGING', true],
  ['NOT_CHARGING', false],
  ['UNPLUGGED', false],
  ['UNKNOWN', false],
])('converts batteryState %s to isCharging %s', async (state, expected) => {
  Battery.getPowerStateAsync.mockResolvedValue({ batteryState: Battery.BatteryState[state] });
  expect((await deviceBattery.getStatus()).isCharging).toBe(expected);
});

it('listens to both the level and the charging state', () => {
  const listener = jest.fn();
  deviceBattery.onChange(listener);
  expect(Battery.addBatteryLevelListener).toHaveBeenCalledWith(listener);
  expect(Battery.addBatteryStateListener).toHaveBeenCalledWith(listener);
});

it('removes both subscriptions', () => {
  const remove = jest.fn();
  Battery.addBatteryLevelListener.mockReturnValue({ remove });
  Battery.addBatteryStateListener.mockReturnValue({ remove });
  const unsubscribe = deviceBattery.onChange(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(2);
});
