import { createEmitter, type Emitter } from './emitter';

export type FakeLifecycle = Emitter<'foreground' | 'background'>;

export function createFakeLifecycle(): FakeLifecycle {
  return createEmitter();
}
