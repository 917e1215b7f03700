import { client } from './client';

// `kind` is 'sites' or 'vehicles'.

export const listCatalog = async (kind) => (await client.get(`/${kind}`))[kind];

export const postCatalogItem = (kind, item) => client.post(`/${kind}`, item);

export const postCatalogChanges = (kind, id, changes) => client.post(`/${kind}/${id}`, changes);
