import { inLatin, wordSet, wordsOf } from './words.js';

// Each entry is a word, then its short forms. One short form may stand for several words.
const BY_LANGUAGE = {
  english: `street st str, road rd, avenue ave av, boulevard blvd bd bld, drive dr, lane ln,
    court ct, circle cir, place pl, square sq, terrace ter tce, crescent cres, close cl,
    highway hwy, parkway pkwy, expressway expy, freeway fwy, turnpike tpke, trail trl, way wy,
    gardens gdns, heights hts, crossing xing, junction jct, park pk, point pt, mount mt, fort ft,
    saint st, doctor dr, station stn sta, center ctr centre, centre ctr, building bldg,
    international intl, national natl, university univ uni, hospital hosp, school sch,
    north n, south s, east e, west w, northeast ne, northwest nw, southeast se, southwest sw`,
  french: `rue r, chemin ch chem, impasse imp, route rte, faubourg fbg fg, allée all, quai qu,
    cours crs, sainte ste, général gal gen, maréchal mal, docteur dr`,
  german: 'straße str, platz pl, gasse g, sankt st, hauptbahnhof hbf, bahnhof bf bhf, doktor dr',
  spanish: `calle c cl cll, avenida av avda ave, plaza pl pza plza, paseo po pso, camino cno,
    carretera ctra, carrera cra kr, glorieta gta, san s, santa sta s, santo sto s, general gral`,
  portuguese: `rua r, praça pc pca, travessa tv trav, largo lg lgo, estrada estr, alameda al,
    rodovia rod, são s, dom d, doutor dr, senhora sra, engenheiro eng`,
  italian: 'via v, viale vle, piazza pza pzza, piazzale ple, corso cso, vicolo vlo, stazione staz',
  dutch: 'straat str, laan ln, plein pln, sint st, burgemeester burg',
  nordic: 'gatan g, vägen v, gate gt, veien vn, sankta sta',
  polish: 'ulica ul, aleja al, plac pl, osiedle os, świętego św',
  turkish: 'caddesi cd cad, sokak sk sok, sokağı sk sok, bulvarı blv, mahallesi mh mah',
  malay: 'jalan jl jln',
  maltese: 'triq tq',
  greek: 'λεωφόρος λεωφ λ, πλατεία πλ, αγίου αγ',
  cyrillic: `улица ул, вулиця вул, переулок пер, проспект пр просп пркт прт, проезд пр прд,
    бульвар бул бр, площадь пл, набережная наб, шоссе ш, тупик туп, большой б бол,
    большая б бол, малый м мал, малая м мал, строение с стр, стр с, корпус к корп, корп к`,
  translated: 'ulitsa street st, pereulok lane, ploshchad square, naberezhnaya embankment',
};

const ALTERNATIVES = new Map();
const link = (from, to) => ALTERNATIVES.set(from, (ALTERNATIVES.get(from) ?? new Set()).add(to));

const entries = Object.values(BY_LANGUAGE).join().split(',');
for (const entry of new Set([...entries, ...entries.map(inLatin)])) {
  const [word, ...shortForms] = wordsOf(entry);
  for (const short of shortForms) {
    link(word, short);
    link(short, word);
  }
}

// In these languages the kind of street ends its name: "Hauptstr.", "Storgt.", "Mannerheimint."
const ENDINGS =
  `straße str, straat str, gasse g, platz pl, plein pln, laan ln, gatan g, gate gt, gata gt,
  gade g, vägen v, veien vn, vegen vn, katu k, tie t, gatan gata, vägen väg, gate gata, veien vei`
    .split(',')
    .map(wordsOf)
    .flatMap((pair) => [pair, pair.toReversed()]);

/** The other ways to write a word, longer or shorter. */
export const alternativesTo = (word) => [
  ...(ALTERNATIVES.get(word) ?? []),
  ...ENDINGS.filter(([ending]) => word.length > ending.length + 2 && word.endsWith(ending)).map(
    ([ending, other]) => word.slice(0, -ending.length) + other,
  ),
];

/** Words for "street" that people write where the map leaves them out, as in "ul. Długa". */
export const OFTEN_UNMAPPED = wordSet('ul ulica ulice ул улица вул вулиця calle οδός the');
