import { onlineManager } from '@tanstack/react-query';

import { serverAddress } from '../platform/serverAddress';
import { tokenStore } from '../platform/tokenStore';
import { createClient } from './createClient';

export const client = createClient({
  baseURL: serverAddress,
  tokenStore,
  isOffline: () => !onlineManager.isOnline(),
});
