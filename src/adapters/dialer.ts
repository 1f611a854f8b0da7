import { openURL } from 'expo-linking';

export interface Dialer {
  /** Opens the phone app with `phoneNumber`. Needs the foreground, and the user confirms. */
  dialNumber(phoneNumber: string): Promise<void>;
}

export const systemDialer: Dialer = {
  async dialNumber(phoneNumber) {
    await openURL(`tel:${phoneNumber}`);
  },
};
