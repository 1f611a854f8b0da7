import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

export type SoundName = 'alarm' | 'ringtone' | 'newIncident';

export interface SoundPlayer {
  /** `alarm` and `ringtone` repeat, with vibration, until stopSound. */
  playSound(name: SoundName): Promise<void>;
  stopSound(name: SoundName): void;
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

export function createSoundPlayer(): SoundPlayer {
  const players = new Map<SoundName, AudioPlayer>();

  function stopSound(name: SoundName): void {
    const player = players.get(name);
    if (!player) {
      return;
    }
    players.delete(name);
    player.pause();
    player.remove();
    if (hasVibration(name)) {
      Vibration.cancel();
    }
  }

  async function playSound(name: SoundName): Promise<void> {
    // A browser refuses audio until the user has interacted with the page.
    if (Platform.OS === 'web' && !navigator.userActivation.hasBeenActive) {
      return;
    }
    stopSound(name);
    if (hasVibration(name)) {
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    }
    const player = createAudioPlayer(SOUNDS[name].source);
    player.loop = SOUNDS[name].isRepeating;
    players.set(name, player);
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    // stopSound may have run during the await.
    if (players.get(name) === player) {
      player.play();
    }
  }

  return { playSound, stopSound };
}
