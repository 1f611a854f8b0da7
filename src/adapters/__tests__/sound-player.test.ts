import { createAudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

import { createSoundPlayer } from '../sound-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function mockAudioPlayer() {
  const player = { play: jest.fn(), pause: jest.fn(), remove: jest.fn(), seekTo: jest.fn() };
  createAudioPlayer.mockReturnValue(Object.assign(player, { paused: false }));
  return player;
}

function mockBrowser(hasBeenActive) {
  jest.replaceProperty(Platform, 'OS', 'web');
  globalThis.navigator = { userActivation: { hasBeenActive } };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it('does not play a sound that is stopped while it starts', async () => {
  const player = mockAudioPlayer();
  const soundPlayer = createSoundPlayer();
  const playback = soundPlayer.playSound('ringtone');
  soundPlayer.stopSound('ringtone');
  await playback;
  expect(player.play).not.toHaveBeenCalled();
});

it("keeps the alarm's vibration when the ringtone stops", async () => {
  mockAudioPlayer();
  const soundPlayer = createSoundPlayer();
  await soundPlayer.playSound('alarm');
  await soundPlayer.playSound('ringtone');
  soundPlayer.stopSound('ringtone');
  expect(Vibration.cancel).not.toHaveBeenCalled();
});

it('rewinds a sound that is played again', async () => {
  const player = mockAudioPlayer();
  const soundPlayer = createSoundPlayer();
  await soundPlayer.playSound('newIncident');
  await soundPlayer.playSound('newIncident');
  expect(player.seekTo.mock.calls).toEqual([[0]]);
});

describe('in a browser', () => {
  it.each([
    [false, true],
    [true, false],
  ])('with hasBeenActive %s, isBlocked is %s', (hasBeenActive, expected) => {
    mockBrowser(hasBeenActive);
    expect(createSoundPlayer().isBlocked()).toBe(expected);
  });

  it('is blocked when the player stays paused after play', async () => {
    mockBrowser(true);
    mockAudioPlayer().paused = true;
    const soundPlayer = createSoundPlayer();
    await soundPlayer.playSound('newIncident');
    expect(soundPlayer.isBlocked()).toBe(true);
  });
});
