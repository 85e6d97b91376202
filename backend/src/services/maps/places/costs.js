/** What each liberty costs a match. A name that is typed in full and in order costs nothing. */
export const COST = {
  // Within a name.
  abbreviation: 0.02,
  otherName: 0.03,
  unfinishedLastWord: 0.08,
  unfinishedWord: 0.15,
  unfinishedNumber: 0.6,
  typo: 0.4,
  insideWord: 0.4,
  addedEnding: 0.3,
  otherEnding: 0.5,
  // The word is in the second line, as the town is in "Main Street Vaduz".
  surroundings: 0.12,
  needlessWord: 0.04,
  notAsWritten: 0.09,
  untypedWord: 0.03,
  onlyTheStart: 0.1,
  notTheStart: 0.18,
  spacing: 0.1,
  otherNumber: 0.4,
  extraWord: 0.5,

  // Around a name.
  postalWords: 0.01,
  note: 0.04,
  nameBeforeMore: 0.05,
  notStreet: 0.04,
  // Unknown words right beside a name may be the rest of another name.
  wordBesideName: 0.5,
  neighbouringTown: 0.12,
  otherTown: 0.6,
  otherPostcode: 0.15,

  // Of a house. A mapped house beats an estimate, unless it is some kilometres farther away.
  unusualOrder: 0.05,
  markedAsFlat: 0.15,
  sharedNumber: 0.01,
  estimate: 0.05,
  roughEstimate: 0.06,
  anywhereOnStreet: 0.07,
  estimateOnDoubtfulStreet: 0.1,
  unlikelyStretch: 0.2,
  sameDigits: 0.1,
  otherLetter: 0.2,
  longerNumber: 0.35,

  // Of a corner.
  corner: 0.02,
  unjoinedCorner: 0.3,

  // Of a kind of place.
  kind: 0.02,
  relatedWord: 0.2,
  kindEnding: 0.2,
  nameOfKind: 0.15,
  airstrip: 0.1,
  landmarkLead: 0.2,
  kindBesideName: 0.04,
  kindInTown: 0.08,
  kindNearPlace: 0.3,
};
