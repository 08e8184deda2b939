import { useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useScrollContentStyle } from '../../hooks/useScreenInsets';
import { searchFileChoices, type FileChoice } from '../../lists/fileChoices';
import { formatDirectoryPath } from '../../lists/formatDirectoryPath';
import { useFileChoices } from '../../lists/useFileChoices';
import { useAppSelector } from '../../store/hooks';
import { sizes, spacing } from '../../theme';
import { getFileName } from '../../vault/paths';
import { Card, CardItem } from '../Card';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../icons';
import { NoSearchResults } from '../NoSearchResults';
import { ChoiceRow } from '../Row';
import { SearchField } from '../SearchField';
import { SectionLabel } from '../SectionLabel';

export interface LeadingChoice {
  title: string;
  subtitle?: string;
  icon: IconName;
  /** The file that the choice stands for, which then has no row of its own. */
  fileId?: string;
}

interface FilePickerProps {
  onSelect: (fileId: string) => void;
  /** Null selects `leadingChoice`. */
  selectedFileId?: string | null;
  excludedFileId?: string;
  /** Omits the files that the filter hides, which otherwise follow the lists. */
  isLimitedToLists?: boolean;
  leadingChoice?: LeadingChoice & { onSelect: () => void };
}

/** In viewport heights. A keystroke can replace every mounted row. */
const WINDOW_SIZE = 5;

export function FilePicker({
  onSelect,
  selectedFileId,
  excludedFileId,
  isLimitedToLists = false,
  leadingChoice,
}: FilePickerProps) {
  const [query, setQuery] = useState('');
  const rootName = useAppSelector(state => state.vault.directory?.name ?? '');
  const contentStyle = useScrollContentStyle();
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery.trim() !== '';

  const visibleLeadingChoice = isSearching ? undefined : leadingChoice;
  const matches = searchFileChoices(useFileChoices(), deferredQuery).filter(
    ({ file }) => file.id !== excludedFileId && file.id !== visibleLeadingChoice?.fileId,
  );
  const listedChoices = matches.filter(choice => choice.isListed);
  const hiddenChoices = isLimitedToLists ? [] : matches.filter(choice => !choice.isListed);
  const choices = [...listedChoices, ...hiddenChoices];
  const firstHiddenIndex = listedChoices.length;

  function renderChoice({ item, index }: ListRenderItemInfo<FileChoice>) {
    const { file, isTitleAmbiguous } = item;
    const directory = formatDirectoryPath(file.directoryPath, rootName);
    return (
      <>
        {index === firstHiddenIndex && <SectionLabel>Not shown in Lists</SectionLabel>}
        <CardItem
          isFirst={index === 0 || index === firstHiddenIndex}
          isLast={index === choices.length - 1 || index === firstHiddenIndex - 1}
        >
          <ChoiceRow
            icon="file"
            title={file.title}
            subtitle={isTitleAmbiguous ? `${directory} › ${getFileName(file.id)}` : directory}
            hint="Chooses this file"
            isSelected={file.id === selectedFileId}
            onPress={() => onSelect(file.id)}
          />
        </CardItem>
      </>
    );
  }

  const leadingCard = visibleLeadingChoice && (
    <Card style={styles.leadingCard}>
      <ChoiceRow
        {...visibleLeadingChoice}
        hint="Chooses this option"
        isSelected={
          selectedFileId === null || selectedFileId === (visibleLeadingChoice.fileId ?? null)
        }
        onPress={visibleLeadingChoice.onSelect}
      />
    </Card>
  );
  const emptyState = isSearching ? (
    <NoSearchResults title="No files found" message="Try part of a title or a folder’s name." />
  ) : (
    <EmptyState
      icon="files"
      title="No other files"
      message="Markdown files that you add to your folder appear here."
    />
  );

  return (
    <View style={styles.picker}>
      <View style={styles.search}>
        <SearchField placeholder="Search files" value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={choices}
        keyExtractor={({ file }) => file.id}
        renderItem={renderChoice}
        initialNumToRender={12}
        windowSize={WINDOW_SIZE}
        ListHeaderComponent={leadingCard}
        ListEmptyComponent={leadingCard ? undefined : emptyState}
        contentContainerStyle={contentStyle}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  search: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
  leadingCard: { marginBottom: spacing.md },
});
