import { getRequestListener } from '@hono/node-server';
import { startLoopbackServer, type LoopbackServer } from '../loopbackServer';
import { createVaultApp, type VaultAppOptions } from './app';

export function startVaultServer(options: VaultAppOptions, port = 0): Promise<LoopbackServer> {
  const { fetch } = createVaultApp(options);
  return startLoopbackServer(getRequestListener(fetch, { overrideGlobalObjects: false }), port);
}
