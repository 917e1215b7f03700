import { PUNCH_TYPES } from '#rules';

import { integer, list, nullable, object, text, uuid } from './schemas.js';

const MAX_CHANGES = 100;

export const CHANGE = object(
  { op: { enum: ['edit', 'add', 'void'] } },
  {
    id: uuid,
    punchId: uuid,
    type: { enum: PUNCH_TYPES },
    deviceTime: text,
    siteId: nullable(uuid),
    siteName: nullable(text),
    vehicleId: nullable(uuid),
    workType: nullable(text),
  },
);

export const CHANGES = { ...list(CHANGE, MAX_CHANGES), minItems: 1 };

export const CORRECTION = object(
  { reason: text, changes: CHANGES },
  { memberId: uuid, seenVersion: integer },
);
