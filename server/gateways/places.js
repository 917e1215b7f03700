import { linesNaming, loadPlaceIndex } from './placeList.js';
import { matchOf, phrasesIn } from './placeMatching.js';

const MAX_PLACES = 8;

let loading;

/** The towns that `address` may name, the likeliest first. Those in `timeZone` are preferred. */
export async function findPlaces(address, timeZone) {
  loading ??= loadPlaceIndex().catch((error) => {
    loading = undefined;
    throw error;
  });
  const phrases = phrasesIn(address);
  const matches = [];
  for await (const line of linesNaming(await loading, [...phrases.keys()])) {
    const match = matchOf(line, phrases, timeZone);
    if (match) matches.push(match);
  }
  return matches
    .sort((a, b) => b.points - a.points)
    .slice(0, MAX_PLACES)
    .map(({ place }) => place);
}
