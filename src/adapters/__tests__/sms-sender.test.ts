import { sendSMSAsync } from 'expo-sms';

import { createSmsSender } from '../sms-sender';
import { BLOCKED, GRANTED } from './fixtures';

jest.mock('expo-sms');

const MESSAGE = ['+27825550911', 'SIYEZA CRASH at -26.00000,28.00000'];

function sendSms(deviceModule, { isForeground }) {
  return createSmsSender(deviceModule, { isForeground: () => isForeground }).sendSms(...MESSAGE);
}

beforeEach(() => jest.resetAllMocks());

describe('on Android with SEND_SMS', () => {
  const deviceModule = {
    platform: 'android',
    getSmsPermission: async () => GRANTED,
    sendSms: jest.fn(),
  };

  it.each([true, false])('sends unattended with isForeground %s', async (isForeground) => {
    expect(await sendSms(deviceModule, { isForeground })).toBe('sent');
    expect(deviceModule.sendSms).toHaveBeenCalledWith(...MESSAGE);
  });

  it('rejects in airplane mode, so that the message is retried', async () => {
    deviceModule.sendSms.mockRejectedValue(new Error('No SIM sent the message'));
    await expect(sendSms(deviceModule, { isForeground: true })).rejects.toThrow('No SIM sent');
  });
});

describe.each([
  ['Android without SEND_SMS', { platform: 'android', getSmsPermission: async () => BLOCKED }],
  ['iOS', { platform: 'ios' }],
])('on %s', (_platform, deviceModule) => {
  it('fills in the composer', async () => {
    sendSMSAsync.mockResolvedValue({ result: 'unknown' });
    await sendSms(deviceModule, { isForeground: true });
    expect(sendSMSAsync).toHaveBeenCalledWith(...MESSAGE);
  });

  it('returns needsForeground on a locked phone', async () => {
    expect(await sendSms(deviceModule, { isForeground: false })).toBe('needsForeground');
  });
});

describe('the composer', () => {
  it.each([
    ['sent', 'sent'],
    ['cancelled', 'dismissed'],
    ['unknown', 'unconfirmed'],
  ])('has its result %s reported as %s', async (result, expected) => {
    sendSMSAsync.mockResolvedValue({ result });
    expect(await sendSms({ platform: 'ios' }, { isForeground: true })).toBe(expected);
  });

  it('rejects on a device that cannot send SMS', async () => {
    sendSMSAsync.mockRejectedValue(new Error('SMS service not available'));
    await expect(sendSms({ platform: 'ios' }, { isForeground: true })).rejects.toThrow('available');
  });
});
