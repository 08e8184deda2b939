import type { ComponentType } from 'react';
import type { Unsubscribe } from './subscription';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type HapticEvent = 'taskCompleted' | 'listCompleted' | 'dragStarted' | 'selectionChanged';

export interface Haptics {
  playHaptic(event: HapticEvent): void;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** URLs that open the app while it runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DatePickerProps {
  isVisible: boolean;
  date: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

export interface Dialogs {
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface Device {
  isOnline(): Promise<boolean>;
  getModel(): string;
  getAppVersion(): string;
}
