// Reads the position out of coordinates, a `geo:` address or a map's link. No link is ever opened.
import { unescape } from 'node:querystring';
import { convert } from 'geo-coordinates-parser';

const LINK = /(?:https?:\/\/|geo:|www\.|\b(?:[a-z\d-]+\.)+[a-z]{2,}\/)\S+/i;
const SHORT_LINK = /goo\.gl|g\.co\/|share\.google|osm\.org\/go\/|maps\.apple(\.com)?\/p\/|\/maps\/-\/|\/ul\/h|bit\.ly|t\.co\/|tinyurl/i; // prettier-ignore

const DEGREES = /-?\d{1,3}\.\d+/.source;
const PAIR = `(${DEGREES})[,~_][ +]*(${DEGREES})`;
const pattern = (source) => new RegExp(source, 'i');

// A link may hold both a marker and the middle of the view. The markers come first here.
const LATITUDE_FIRST = [
  `.*!3d(${DEGREES})!4d(${DEGREES})`,
  `[?&]mlat=(${DEGREES})&mlon=(${DEGREES})`,
  `[?&](?:destination|daddr|coordinate|q|query|to|sp)=(?:loc:|ll\\.|point\\.)?${PAIR}`,
  `/(?:place|search|dir/[^/]*)/${PAIR}`,
  `^geo:${PAIR}`,
  `[?&](?:ll|sll|center|cp|map)=${PAIR}`,
  `[?&]lat(?:itude)?=(${DEGREES})&(?:lon|lng|longitude)=(${DEGREES})`,
  `[@/]${PAIR}`,
  `#(?:map=)?[\\d.]+/(${DEGREES})/(${DEGREES})`,
].map(pattern);
const LONGITUDE_FIRST = [
  `^[^?]*yandex.*[?&](?:pt|whatshere\\[point\\])=${PAIR}`,
  `^[^?]*yandex.*[?&]ll=${PAIR}`,
  `[?&]x=(${DEGREES})&y=(${DEGREES})`,
].map(pattern);
const NAME_IN_LINK =
  /[?&](?:q|query|address|destination|daddr)=([^&]+)|\/(?:place|search)\/([^/?]+)/i;

// Three decimals at least, which no house number has. A decimal comma will do.
const TYPED_PAIR = /^\(?([+-]?\d{1,3}[.,]\d{3,})°?\s*[,;/\s]\s*([+-]?\d{1,3}[.,]\d{3,})°?\)?$/;
const WITH_COMPASS = /^(?=.*(?:°|\d[.,]\d{3}))(?:[\d\s.,;°º'′’"″”+-]|[NSEW](?![A-Z]))+$/i;

function toPosition(...typed) {
  const [lat, lng] = typed.map((degrees) => Number(`${degrees}`.replace(',', '.')));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat || lng) ? { lat, lng } : undefined;
}

function readCoordinates(text) {
  const pair = TYPED_PAIR.exec(text.replaceAll('−', '-'));
  if (pair) return toPosition(pair[1], pair[2]);
  if (!WITH_COMPASS.test(text)) return undefined;
  try {
    const { decimalLatitude, decimalLongitude } = convert(text, 6);
    return toPosition(decimalLatitude, decimalLongitude);
  } catch {
    // The library throws for whatever is not a whole pair of coordinates.
    return undefined;
  }
}

function positionInLink(link) {
  const matchOf = (patterns) => patterns.map((it) => it.exec(link)).find(Boolean);
  const swapped = matchOf(LONGITUDE_FIRST);
  if (swapped) return toPosition(swapped[2], swapped[1]);
  const match = matchOf(LATITUDE_FIRST);
  return match && toPosition(match[1], match[2]);
}

/**
 * Gives the `position` that a text holds, if any, and otherwise the `words` to search for. `link`
 * is "short" or "long" if there was one.
 */
export function readPasted(text) {
  const [typedLink] = LINK.exec(text) ?? [];
  if (!typedLink) return { position: readCoordinates(text.trim()), words: text };

  const link = unescape(typedLink);
  const [, queried, named] = NAME_IN_LINK.exec(link) ?? [];
  const name = (queried ?? named ?? '').replaceAll('+', ' ');
  return {
    position: positionInLink(link) ?? readCoordinates(name),
    words: name || text.replace(typedLink, '').trim(),
    link: SHORT_LINK.test(link) ? 'short' : 'long',
  };
}
