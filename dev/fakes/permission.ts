import type { PermissionGate, PermissionStatus } from '../../src/services/permission';

export interface FakePermissionOptions {
  status?: PermissionStatus;
  /** The user's answer to the system prompt. */
  promptResult?: PermissionStatus;
}

export interface FakePermissionGate extends PermissionGate {
  /** Simulates a change in the system settings. */
  setPermission(status: PermissionStatus): void;
}

export function createFakePermissionGate({
  status: initialStatus = 'undetermined',
  promptResult = 'granted',
}: FakePermissionOptions = {}): FakePermissionGate {
  let status = initialStatus;

  return {
    getPermission: () => Promise.resolve(status),
    requestPermission() {
      if (status === 'undetermined') status = promptResult;
      return Promise.resolve(status);
    },
    setPermission(nextStatus) {
      status = nextStatus;
    },
  };
}

/** Rejects as EventKit does when a store is used without access. */
export async function assertPermissionGranted(gate: PermissionGate): Promise<void> {
  const status = await gate.getPermission();
  if (status !== 'granted') throw new Error(`Permission status is ${status}, expected granted`);
}
