import { openURL } from 'expo-linking';

import { systemDialer } from '../dialer';

jest.mock('expo-linking');

it.each(['+27825550911', '112', '10177'])('dials %s unchanged', async (phoneNumber) => {
  await systemDialer.dialNumber(phoneNumber);
  expect(openURL).toHaveBeenLastCalledWith(`tel:${phoneNumber}`);
});

it('rejects on a device with no phone app', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:112'));
  await expect(systemDialer.dialNumber('112')).rejects.toThrow('Unable to open URL');
});
