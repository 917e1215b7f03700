import { foldForSearch } from '../../rules/text.js';

const MAX_WORDS_IN_NAME = 5;
const MAX_LETTERS_IN_UNSPACED_NAME = 16;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Thai}]/u;

// One point is worth a tenfold population.
const POINTS = { wholePart: 3, extraWord: 2, ownName: 1.5, regionNamed: 4, teamsZone: 2 };

// A smaller town abroad whose name is one word among others is there by chance.
const WELL_KNOWN_POPULATION = 100_000;
const NUMBERED_STREET =
  /^\s*\d[\d ]*[a-z]? \D+? (road|rd|street|st|avenue|ave|lane|drive|way|close|boulevard|blvd)\b/;

let countries;

/** Folded, with "St. Louis" and "Saint-Louis" alike. Commas stay, to keep names apart. */
const simplify = (text) => foldForSearch(text.replace(/[-.]/g, ' ')).replace(/\bsaint\b/g, 'st');

function* runsOf(items, longest) {
  for (let start = 0; start < items.length; start++) {
    const last = Math.min(items.length, start + longest);
    for (let end = start + 1; end <= last; end++) yield items.slice(start, end);
  }
}

/** Each part of the address that could be a name, with the points that a match on it earns. */
export function phrasesIn(address) {
  const phrases = new Map();
  const offer = (phrase, points) => phrases.set(phrase, Math.max(points, phrases.get(phrase) ?? 0));
  for (const part of simplify(address).split(/[,、،;/()]/)) {
    const words = part
      .replace(NUMBERED_STREET, '')
      .split(/[\s\d]+/)
      .filter(Boolean);
    for (const run of runsOf(words, MAX_WORDS_IN_NAME)) {
      const isWholePart = run.length === words.length;
      offer(run.join(' '), (run.length - 1) * POINTS.extraWord + isWholePart * POINTS.wholePart);
    }
    for (const word of words.filter((each) => UNSPACED_SCRIPT.test(each))) {
      for (const run of runsOf([...word], MAX_LETTERS_IN_UNSPACED_NAME)) {
        if (run.length > 1) offer(run.join(''), run.length - 2);
      }
    }
  }
  return phrases;
}

/** Every name of the town on a line of the list, its own first. */
export const namesOf = (line) => simplify(line.split('\t', 4).slice(1).join()).split(',');

/** `{place, points}` if the line's town has one of the `phrases` as a name, or else null. */
export function matchOf(line, phrases, teamsZone) {
  const names = namesOf(line);
  const matched = names.filter((each) => phrases.has(each));
  if (matched.length === 0) return null;

  const [id, name, , , lat, lng, , , countryCode, , regionCode, , , , people, , , timeZone] =
    line.split('\t');
  countries ??= new Intl.DisplayNames('en', { type: 'region' });
  const country = countries.of(countryCode);
  // The list has codes for regions, and only some, such as "IL" for Illinois, mean anything to people.
  const region = /^[A-Z]+$/.test(regionCode) ? regionCode : null;
  const isRegionNamed = [country, countryCode, region].some(
    (each) => each && phrases.has(simplify(each)) && !matched.includes(simplify(each)),
  );
  const population = Number(people);
  const phrasePoints = Math.max(...matched.map((each) => phrases.get(each)));
  const isPlausible =
    timeZone === teamsZone || isRegionNamed || population >= WELL_KNOWN_POPULATION;
  if (!isPlausible && phrasePoints < POINTS.wholePart) return null;
  const points =
    phrasePoints +
    matched.includes(names[0]) * POINTS.ownName +
    isRegionNamed * POINTS.regionNamed +
    (timeZone === teamsZone) * POINTS.teamsZone +
    Math.log10(population + 1);
  const place = { id, name, region, country, population, timeZone };
  return { place: { ...place, lat: Number(lat), lng: Number(lng) }, points };
}
