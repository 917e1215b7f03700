// Run at install and before packing, so that no search has to wait for the index to be built.
import { loadPlaceIndex } from '../gateways/placeList.js';

await loadPlaceIndex();
