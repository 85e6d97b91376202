import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { SOUND_FILES } from './soundFiles';

/** A driver who is online is waiting for offers, so those ring even on a silenced phone. */
const OFFER_MODE = { playsInSilentMode: true, interruptionMode: 'duckOthers' };
const NOTICE_MODE = { playsInSilentMode: false, interruptionMode: 'mixWithOthers' };

const players = {};

/** `name` is a key of SOUND_FILES. */
export async function playSound(name) {
  await setAudioModeAsync(name === 'offer' ? OFFER_MODE : NOTICE_MODE);
  players[name] ??= createAudioPlayer(SOUND_FILES[name]);
  await players[name].seekTo(0);
  players[name].play();
}

export const stopSound = (name) => players[name]?.pause();
