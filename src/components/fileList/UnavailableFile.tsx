import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { useHeaderTitle } from '../../hooks/useHeaderTitle';
import { useScrollContentStyle } from '../../hooks/useScreenInsets';
import { getSkipMessage } from '../../lists/skipReasons';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { downloadFile } from '../../vault/access';
import { getSkipReason } from '../../vault/fileFilter';
import { selectFile, selectFileTitle } from '../../vault/selectors';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { RescanButton } from '../RescanButton';
import { FileTitle } from './FileTitle';
import { UnsentDraftNotice } from './UnsentDraftNotice';

/** File list for a file whose tasks cannot be shown. */
export function UnavailableFile({ fileId }: { fileId: string }) {
  const title = useAppSelector(state => selectFileTitle(state, fileId));
  const { onScroll } = useHeaderTitle(title);
  return (
    <ScrollView
      onScroll={onScroll}
      scrollEventThrottle={16}
      contentContainerStyle={useScrollContentStyle()}
    >
      <FileTitle fileId={fileId} title={title} />
      <UnsentDraftNotice fileId={fileId} />
      <UnavailableState fileId={fileId} />
    </ScrollView>
  );
}

function UnavailableState({ fileId }: { fileId: string }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const file = useAppSelector(state => selectFile(state, fileId));
  const filterMode = useAppSelector(state => state.settings.filterMode);
  const isIndexComplete = useAppSelector(state => state.vault.isIndexComplete);
  const hasScanFailed = useAppSelector(state => state.vault.scanStatus === 'failed');

  if (file?.status === 'downloading') {
    return (
      <EmptyState
        icon="cloudDownload"
        title="Downloading…"
        message="It’s on its way from your cloud drive. Its tasks appear by themselves."
      />
    );
  }
  if (file?.status === 'downloadFailed') {
    return (
      <EmptyState
        icon="cloudAlert"
        tone="amber"
        title="The download didn’t finish"
        message="The file is safe in your cloud drive. Check your connection and try again."
      >
        <Button
          label="Retry"
          hint="Downloads the file again"
          onPress={() => void dispatch(downloadFile(file.path))}
        />
      </EmptyState>
    );
  }
  if (file || hasScanFailed) {
    const skipReason = file && getSkipReason(file, filterMode);
    return (
      <EmptyState
        icon="fileAlert"
        tone="amber"
        title="This file can’t be opened"
        message={getSkipMessage(skipReason ?? 'ioFailure')}
      >
        <RescanButton />
      </EmptyState>
    );
  }
  if (!isIndexComplete) {
    return <EmptyState title="Opening your list…" message="Tickjot is reading your folder." />;
  }
  return (
    <EmptyState
      icon="directoryMissing"
      tone="neutral"
      title="This file is no longer here"
      message="It was renamed, moved or deleted. If it’s still in your folder, you’ll find it in Lists."
    >
      <Button
        label="Go to Lists"
        hint="Shows your folders and files"
        onPress={() => navigation.navigate('Tabs', { screen: 'Lists' }, { pop: true })}
      />
      <RescanButton />
    </EmptyState>
  );
}
