// expo-audio's web player leaves a browser's refusal to play as an unhandled rejection.
import { Asset } from 'expo-asset';
import { SOUND_FILES } from './soundFiles';

// Loaded at the start, so that they also play without signal.
const players = Object.fromEntries(
  Object.entries(SOUND_FILES).map(([name, file]) => [name, new Audio(Asset.fromModule(file).uri)]),
);

/** A browser refuses until the page has been touched. */
export function playSound(name) {
  players[name].currentTime = 0;
  return players[name].play();
}

export const stopSound = (name) => players[name].pause();
