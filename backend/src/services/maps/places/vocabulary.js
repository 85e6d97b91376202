import { alternativesTo } from './abbreviations.js';
import { compassOf, pointElsewhere } from './compass.js';
import { COST } from './costs.js';
import { numberOfOrdinal, ordinalsOf } from './ordinals.js';
import {
  couldBeTypo,
  differsInEnding,
  isNumber,
  isWrittenWithoutSpaces,
  leftAfterTypo,
  letterBits,
  soundOf,
} from './words.js';

/** Every word of a map's names, each with a number. */
export class Vocabulary {
  #words = [];
  #bits = [];
  #starts = [];
  #ids = new Map();
  #bySound = new Map();

  idOf(word) {
    if (!this.#ids.has(word)) {
      this.#ids.set(word, this.#words.push(word) - 1);
      this.#bits.push(letterBits(word));
      this.#starts.push(word.charCodeAt(0));
    }
    return this.#ids.get(word);
  }

  /** Lets a word that comes from another script be found by its other Latin spellings. */
  addSound(word) {
    const sound = soundOf(word);
    this.#bySound.set(sound, (this.#bySound.get(sound) ?? new Set()).add(word));
  }

  #offerLookalikes(typed, isLast, offer) {
    const unfinished = isLast ? COST.unfinishedLastWord : COST.unfinishedWord;
    const numeric = isNumber(typed);
    const mayHaveTypo = !numeric && typed.length >= 4;
    const unspaced = isWrittenWithoutSpaces(typed);
    const [bits, start, compass] = [letterBits(typed), typed.charCodeAt(0), compassOf(typed)];
    const [words, wordBits, starts] = [this.#words, this.#bits, this.#starts];

    for (let id = 0; id < words.length; id++) {
      const alike = couldBeTypo(bits, wordBits[id]);
      if (!alike && starts[id] !== start) continue;
      const word = words[id];
      if (alike && word.startsWith(typed)) offer(id, numeric ? COST.unfinishedNumber : unfinished);
      else if (unspaced && word.includes(typed)) offer(id, COST.unfinishedWord);
      else if (mayHaveTypo && !(compass && pointElsewhere(compass, compassOf(word)))) {
        const left = alike ? leftAfterTypo(typed, word) : -1;
        if (left >= 0) offer(id, COST.typo + (left > 0 ? unfinished : 0));
        if (alike && word.includes(typed)) offer(id, COST.insideWord);
        if (differsInEnding(typed, word)) {
          offer(id, typed.startsWith(word) ? COST.addedEnding : COST.otherEnding);
        }
      }
    }
  }

  /** The `ids` of the words that a typed token may be, and the `costs` of reading it so, by id. */
  readingsOf({ word, ordinal }, isLast) {
    const costs = new Float32Array(this.#words.length).fill(Infinity);
    const ids = [];
    const offer = (id, cost) => {
      if (costs[id] === Infinity) ids.push(id);
      if (cost < costs[id]) costs[id] = cost;
    };
    const offerAll = (words, cost) => {
      for (const it of words) if (this.#ids.has(it)) offer(this.#ids.get(it), cost);
    };

    if (!isNumber(word) || (isLast && !ordinal)) this.#offerLookalikes(word, isLast, offer);
    offerAll([word], 0);
    offerAll([...alternativesTo(word), numberOfOrdinal(word)], COST.abbreviation);
    offerAll(ordinalsOf(word), ordinal ? COST.abbreviation : COST.unfinishedWord);
    offerAll(this.#bySound.get(soundOf(word)) ?? [], COST.abbreviation);
    return { ids, costs };
  }
}
