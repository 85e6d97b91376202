// expo-audio's web player leaves a browser's refusal to play as an unhandled rejection.
import { Asset } from 'expo-asset';
import { firstTouch } from '../firstTouch';
import { SOUND_FILES } from './soundFiles';

/** Loaded early, so that it also plays without signal, but not beside the first screen. */
function playerOf(file) {
  const player = Object.assign(new Audio(), { preload: 'none', src: Asset.fromModule(file).uri });
  firstTouch.then(() => (player.preload = 'auto'));
  return player;
}

const players = Object.fromEntries(
  Object.entries(SOUND_FILES).map(([name, file]) => [name, playerOf(file)]),
);

/** A browser refuses until the page has been touched. */
export function playSound(name) {
  players[name].currentTime = 0;
  return players[name].play();
}

export const stopSound = (name) => players[name].pause();
