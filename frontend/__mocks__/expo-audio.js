import { phone } from '../test/phone';

export async function setAudioModeAsync({ playsInSilentMode, interruptionMode }) {
  if (!playsInSilentMode && interruptionMode === 'duckOthers') throw new Error('Not on iOS');
}

export const createAudioPlayer = (file) => ({
  seekTo: async () => {},
  play: () => phone.sounds.push(file),
  pause() {},
});
