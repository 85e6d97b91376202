import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { badArea } from './badArea.js';

const NUMBER = String.raw`[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?`;
const POSITION = new RegExp(`^${NUMBER}(,${NUMBER}){1,2}$`, 'i');

function parseXml(text) {
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  } catch (error) {
    const [cause] = error.message.split('\n');
    throw badArea(`file is cut short or is not valid KML (${cause}). Export it again.`);
  }
}

/** The converter would drop a position that it cannot read, and so change the outline unseen. */
function checkPositions(document) {
  for (const list of [...document.getElementsByTagName('coordinates')]) {
    list.textContent = list.textContent.replace(/\s*,\s*/g, ',');
    const malformed = list.textContent.match(/\S+/g)?.find((position) => !POSITION.test(position));
    if (!malformed) continue;
    throw badArea(
      `has malformed coordinates at “${malformed.slice(0, 60)}” near line ${list.lineNumber}. ` +
        'KML lists longitude,latitude with decimal points, and a space between positions.',
    );
  }
}

/** The shapes drawn in a KML text, as GeoJSON features. */
export function featuresOfKml(text) {
  const document = parseXml(text);
  const { localName } = document.documentElement;
  if (localName !== 'kml') {
    throw badArea(`file is XML of the kind “${localName}”, not KML. Export it as KML or GeoJSON.`);
  }
  checkPositions(document);
  const { features } = kml(document);
  // Pictures and links come as polygons too, and are marked.
  const kindOf = ({ properties }) => properties['@geometry-type'];
  const drawn = features.filter((feature) => !kindOf(feature));
  if (drawn.length === 0 && features.map(kindOf).includes('networklink')) {
    throw badArea(
      'file holds only a link to an online map. Export it again without “Keep data up to date with network link KML”.',
    );
  }
  return drawn;
}
