import { useState } from 'react';
import { selectTargetFileId } from '../capture/selectTargetFileId';
import type { RootState } from '../store';
import { useAppSelector } from '../store/hooks';
import { selectFile } from '../vault/selectors';
import { getImportedKeys, type ReminderItem, type ReminderSection } from './reminderSections';

export function selectRemindersFileId(state: RootState): string {
  return selectTargetFileId(state, state.settings.remindersFileId);
}

/** Which lists are shown and which of their reminders are selected: at first, all not imported. */
export function useReminderSelection(sections: ReminderSection[]) {
  const targetTasks = useAppSelector(
    state => selectFile(state, selectRemindersFileId(state))?.tasks,
  );
  const [hiddenListIds, setHiddenListIds] = useState<string[]>([]);
  const [isSelectedByDefault, setIsSelectedByDefault] = useState(true);
  const [overrides, setOverrides] = useState(new Map<string, boolean>());

  const importedKeys = getImportedKeys(targetTasks ?? []);
  const isImported = (item: ReminderItem) => importedKeys.has(item.matchKey);
  const isSelected = (item: ReminderItem) =>
    overrides.get(item.id) ?? (isSelectedByDefault && !isImported(item));
  const isListShown = (listId: string) => !hiddenListIds.includes(listId);
  const shownSections = sections.filter(({ id }) => isListShown(id));
  const shownItems = shownSections.flatMap(section => section.data);

  return {
    shownSections,
    selectedItems: shownItems.filter(isSelected),
    canSelectMore: shownItems.some(item => !isSelected(item) && !isImported(item)),
    isImported,
    isSelected,
    isListShown,
    toggleItem: (item: ReminderItem) =>
      setOverrides(new Map(overrides).set(item.id, !isSelected(item))),
    toggleList: (listId: string) =>
      setHiddenListIds(
        isListShown(listId)
          ? [...hiddenListIds, listId]
          : hiddenListIds.filter(id => id !== listId),
      ),
    setAllSelected: (isAllSelected: boolean) => {
      setIsSelectedByDefault(isAllSelected);
      setOverrides(new Map());
    },
  };
}

export type ReminderSelection = ReturnType<typeof useReminderSelection>;
