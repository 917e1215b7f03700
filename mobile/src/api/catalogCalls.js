import { client } from './client';

// `kind` is 'sites' or 'vehicles'. Each write names its item and sets values, so it can be sent twice.
const post = (url, body) => client.post(url, body, { repeatable: true });

export const listCatalog = async (kind) => (await client.get(`/${kind}`))[kind];

export const postCatalogItem = (kind, item) => post(`/${kind}`, item);

export const postCatalogChanges = (kind, id, changes) => post(`/${kind}/${id}`, changes);

export const listNewSites = async () => (await client.get('/sites/new')).sites;

/** `merge` is `{intoId}`, with any `address`, `lat` and `lng` that were typed for the merged site. */
export const postSiteMerge = (id, merge) => post(`/sites/${id}/merge`, merge);

export const listMisplacedSites = async () => (await client.get('/sites/misplaced')).sites;

export const getSiteFixes = (id) => client.get(`/sites/${id}/fixes`);

export const postSiteMeasuring = (id) => post(`/sites/${id}/measure`);
