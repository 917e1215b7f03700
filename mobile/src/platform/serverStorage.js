import { readServer } from './serverAddress';
import { storage } from './storage';

const scoped =
  (work) =>
  async (...args) =>
    work((await readServer()).scope, ...args);

/** The chosen server's part of `storage`. What was made for one server is never found under another. */
export const serverStorage = {
  get: scoped((scope, key) => storage.get(scope + key)),
  set: scoped((scope, key, text) => storage.set(scope + key, text)),
  update: scoped((scope, key, change) => storage.update(scope + key, change)),
  remove: scoped((scope, keys) => storage.remove(keys.map((key) => scope + key))),
  keys: scoped(async (scope, prefix) =>
    (await storage.keys(scope + prefix)).map((key) => key.slice(scope.length)),
  ),
  list: scoped(async (scope, prefix) =>
    (await storage.list(scope + prefix)).map(([key, text]) => [key.slice(scope.length), text]),
  ),
};
