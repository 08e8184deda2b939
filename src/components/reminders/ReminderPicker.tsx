import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useHeaderTitle } from '../../hooks/useHeaderTitle';
import { useScrollContentStyle } from '../../hooks/useScreenInsets';
import type { ReminderSection } from '../../reminders/reminderSections';
import { useReminderImport } from '../../reminders/useReminderImport';
import { useReminderSelection } from '../../reminders/useReminderSelection';
import { spacing, useIsLargeText } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { Button } from '../Button';
import { Card, CardItem } from '../Card';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { ScreenFooter } from '../ScreenFooter';
import { SectionLabel } from '../SectionLabel';
import { SwitchRow } from '../SwitchRow';
import { ReminderListFilter } from './ReminderListFilter';
import { ReminderPickerTitle } from './ReminderPickerTitle';
import { ReminderRow } from './ReminderRow';
import { useSelectAllButton } from './useSelectAllButton';

export function ReminderPicker({ sections }: { sections: ReminderSection[] }) {
  const selection = useReminderSelection(sections);
  const { isBusy, uncompletedCount, startImport, retryCompletion } = useReminderImport({
    onWritten: () => selection.setAllSelected(false),
  });
  const [shouldComplete, setShouldComplete] = useState(false);
  const { onScroll } = useHeaderTitle('Reminders');
  const contentStyle = useScrollContentStyle();
  // With large text, a pinned switch would leave little room for the list.
  const isSwitchPinned = !useIsLargeText();
  useSelectAllButton(selection);

  const { selectedItems } = selection;
  const hasSelection = selectedItems.length > 0;
  const importLabel = hasSelection
    ? `Import ${formatCount(selectedItems.length, 'reminder')}`
    : 'Import';
  const completionSwitch = (
    <Card style={!isSwitchPinned && styles.inlineCard}>
      <SwitchRow
        title="Mark as done in Reminders"
        hint="Completes the reminders once they are in your file"
        isOn={shouldComplete}
        onChange={setShouldComplete}
      />
    </Card>
  );

  return (
    <>
      <SectionList
        sections={selection.shownSections}
        extraData={selection}
        stickySectionHeadersEnabled={false}
        onScroll={onScroll}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <>
            <ReminderPickerTitle />
            {sections.length > 1 && <ReminderListFilter lists={sections} selection={selection} />}
            {!isSwitchPinned && completionSwitch}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="listTodo"
            title="No list chosen"
            message="Tap a list above to see its reminders."
          />
        }
        renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
        renderItem={({ item, index, section }) => (
          <CardItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ReminderRow
              draft={item.draft}
              isImported={selection.isImported(item)}
              isSelected={selection.isSelected(item)}
              onPress={() => selection.toggleItem(item)}
            />
          </CardItem>
        )}
      />
      <ScreenFooter>
        {uncompletedCount > 0 ? (
          <Notice
            icon="bell"
            title={`${formatCount(uncompletedCount, 'reminder')} still open in Reminders`}
            action={{
              label: 'Mark as done',
              hint: 'Tries again to complete the imported reminders',
              onPress: () => void retryCompletion(),
            }}
          />
        ) : (
          isSwitchPinned && completionSwitch
        )}
        <Button
          label={isBusy ? 'Importing…' : importLabel}
          hint="Adds the selected reminders to the end of the file"
          isBusy={isBusy}
          isDisabled={!hasSelection && !isBusy}
          onPress={() => void startImport(selectedItems, shouldComplete)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ inlineCard: { marginTop: spacing.lg } });
