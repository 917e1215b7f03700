import { onlineManager } from '@tanstack/react-query';

import { isBlockedAsPlainHttp, readServer } from '../platform/serverAddress';
import { tokenStore } from '../platform/tokenStore';
import { createClient } from './createClient';

export const client = createClient({
  readServer,
  isBlockedAsPlainHttp,
  tokenStore,
  isOffline: () => !onlineManager.isOnline(),
});
