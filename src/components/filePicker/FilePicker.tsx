import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useScrollContentStyle } from '../../hooks/useScreenInsets';
import { getFileChoices, searchFileChoices, type FileChoice } from '../../lists/fileChoices';
import { formatDirectoryPath } from '../../lists/formatDirectoryPath';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { sizes, spacing } from '../../theme';
import { selectFileIndex } from '../../vault/selectors';
import { Card, CardItem } from '../Card';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../icons';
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

/** Rereads the index only when a scan completes, so that a write does not sort the vault again. */
function useFileChoices(): FileChoice[] {
  const store = useAppStore();
  const lastScanAt = useAppSelector(state => state.vault.lastScanAt);
  const readChoices = () => {
    const state = store.getState();
    return {
      lastScanAt,
      choices: getFileChoices(selectFileIndex(state), state.settings.filterMode),
    };
  };
  const [snapshot, setSnapshot] = useState(readChoices);
  if (snapshot.lastScanAt !== lastScanAt) setSnapshot(readChoices());
  return snapshot.choices;
}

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
  const isSearching = query.trim() !== '';

  const visibleLeadingChoice = isSearching ? undefined : leadingChoice;
  const matches = searchFileChoices(useFileChoices(), query).filter(
    ({ file }) => file.id !== excludedFileId && file.id !== visibleLeadingChoice?.fileId,
  );
  const listedChoices = matches.filter(choice => choice.isListed);
  const hiddenChoices = isLimitedToLists ? [] : matches.filter(choice => !choice.isListed);
  const choices = [...listedChoices, ...hiddenChoices];
  const firstHiddenIndex = listedChoices.length;

  function renderChoice({ item: { file }, index }: { item: FileChoice; index: number }) {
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
            subtitle={formatDirectoryPath(file.directoryPath, rootName)}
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
    <EmptyState
      icon="search"
      title="No files found"
      message="Try part of a title or a folder’s name."
    />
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
        initialNumToRender={14}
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
