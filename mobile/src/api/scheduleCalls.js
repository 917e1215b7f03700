import { client } from './client';

const PATH = '/schedule-items';

// Each write carries an id or sets values, so it can be sent twice.
const post = (path, body) => client.post(PATH + path, body, { repeatable: true });

export const listScheduleItems = async () => (await client.get(PATH)).items;

export const postScheduleItem = (item) => post('', item);

export const postItemChanges = (id, changes) => post(`/${id}`, changes);

export const postItemCopy = (id, copy) => post(`/${id}/duplicate`, copy);

export const postItemRemoval = (id) => post(`/${id}/remove`);

export const postItemShift = async (shift) => (await post('/shift', shift)).items;
