import { requireNativeModule } from 'expo';
import type { WidgetStore } from '../widget';

interface WidgetModule {
  writeSnapshot(json: string): Promise<void>;
}

/** With the `u` flag, this matches only a surrogate that is not part of a pair. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Text cut inside an emoji has a lone surrogate, for which Swift rejects the whole JSON. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(LONE_SURROGATE, '\uFFFD') : value;
}

export function createWidgetStore(): WidgetStore {
  const native = requireNativeModule<WidgetModule>('TickjotWidget');
  return {
    writeSnapshot: snapshot =>
      native.writeSnapshot(JSON.stringify(snapshot, replaceLoneSurrogates)),
  };
}
