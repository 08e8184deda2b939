import { createFakeDialogs } from './dialogs';
import { createHeadlessServices } from './headlessServices';
import type { MemoryFiles } from './memoryFileSystem';

function createDefaultServices(files: MemoryFiles) {
  return { ...createHeadlessServices(files), dialogs: createFakeDialogs() };
}

export type FakeServices = ReturnType<typeof createDefaultServices>;

/** `files` fills the memory file system; any other key replaces that service. */
export type FakeServiceOptions = { files?: MemoryFiles } & Partial<FakeServices>;

export function createFakeServices({
  files = {},
  ...overrides
}: FakeServiceOptions = {}): FakeServices {
  return { ...createDefaultServices(files), ...overrides };
}
