import { client } from './client';

const PATH = '/schedule-items';

export const listScheduleItems = async () => (await client.get(PATH)).items;

export const postScheduleItem = (item) => client.post(PATH, item);

export const postItemChanges = (id, changes) => client.post(`${PATH}/${id}`, changes);

export const postItemCopy = (id, copy) => client.post(`${PATH}/${id}/duplicate`, copy);

export const postItemRemoval = (id) => client.post(`${PATH}/${id}/remove`);

export const postItemShift = async (shift) => (await client.post(`${PATH}/shift`, shift)).items;
