import type { HapticEvent, Haptics } from '../../src/services/system';

export interface FakeHaptics extends Haptics {
  playedEvents: HapticEvent[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEvents: HapticEvent[] = [];
  return { playedEvents, playHaptic: event => void playedEvents.push(event) };
}
