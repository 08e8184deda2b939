import { nanoid } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../services/system';

// An event's URL is the link to its task, followed by the id of the installation that created it.
// Without that id, two people who share a calendar would delete each other's events.

const STORAGE_KEY = 'calendarInstallationId';
const ID_PARAMETER = '&installation=';
const ID_LENGTH = 10;

/** Creates the id on first use. It is in storage before any event has it. */
export async function loadInstallationId(storage: KeyValueStorage): Promise<string> {
  const storedId = await storage.getItem(STORAGE_KEY);
  if (storedId !== null) return storedId;
  const installationId = nanoid(ID_LENGTH);
  await storage.setItem(STORAGE_KEY, installationId);
  return installationId;
}

export function createEventUrl(taskUrl: string, installationId: string): string {
  return taskUrl + ID_PARAMETER + installationId;
}

/** `installationId` is undefined for a task link that the user put into an event. */
export function parseEventUrl(url: string): { taskUrl: string; installationId?: string } {
  const [taskUrl = '', installationId] = url.split(ID_PARAMETER);
  return { taskUrl, installationId };
}
