import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

export type SoundName = 'alarm' | 'ringtone' | 'newIncident';

export interface SoundPlayer {
  /** `alarm` and `ringtone` repeat, with vibration, until stopSound. */
  playSound(name: SoundName): Promise<void>;
  stopSound(name: SoundName): void;
  /** Whether the browser refuses audio. Calling playSound from a press unblocks it. */
  isBlocked(): boolean;
}

const SOUNDS: Record<SoundName, { source: number; isRepeating: boolean }> = {
  alarm: { source: require('@assets/sounds/alarm.wav'), isRepeating: true },
  ringtone: { source: require('@assets/sounds/ringtone.wav'), isRepeating: true },
  newIncident: { source: require('@assets/sounds/new_incident.wav'), isRepeating: false },
};

const VIBRATION_PATTERN_MS = [0, 600, 400];

function hasVibration(name: SoundName): boolean {
  return SOUNDS[name].isRepeating && Platform.OS !== 'web';
}

/** A browser refuses audio until the user has interacted with the page, also after a reload. */
function needsUserActivation(): boolean {
  return Platform.OS === 'web' && !navigator.userActivation.hasBeenActive;
}

export function createSoundPlayer(): SoundPlayer {
  const players = new Map<SoundName, AudioPlayer>();
  let wasPlaybackRefused = false;

  function stopSound(name: SoundName): void {
    const player = players.get(name);
    if (!player) {
      return;
    }
    players.delete(name);
    player.pause();
    player.remove();
    if (hasVibration(name) && ![...players.keys()].some(hasVibration)) {
      Vibration.cancel();
    }
  }

  async function playSound(name: SoundName): Promise<void> {
    if (needsUserActivation()) {
      return;
    }
    if (hasVibration(name)) {
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    }
    // Safari permits audio per element, so a player that a press has unblocked is reused.
    const existingPlayer = players.get(name);
    const player = existingPlayer ?? createAudioPlayer(SOUNDS[name].source);
    player.loop = SOUNDS[name].isRepeating;
    players.set(name, player);
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await existingPlayer?.seekTo(0);
    // stopSound may have run during an await.
    if (players.get(name) === player) {
      player.play();
      // expo-audio discards the browser's refusal, which leaves the element paused.
      wasPlaybackRefused = Platform.OS === 'web' && player.paused;
    }
  }

  return { playSound, stopSound, isBlocked: () => needsUserActivation() || wasPlaybackRefused };
}
