import { FlatList, View } from 'react-native';
import { CardItem } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { RescanButton } from '../components/RescanButton';
import { Row } from '../components/Row';
import { ScreenFooter } from '../components/ScreenFooter';
import { ScreenTitle } from '../components/ScreenTitle';
import { useHeaderTitle } from '../hooks/useHeaderTitle';
import { useScrollContentStyle } from '../hooks/useScreenInsets';
import { selectVaultOverview } from '../lists/selectors';
import { getSkipMessage } from '../lists/skipReasons';
import { sortNaturally } from '../lists/sortNaturally';
import { useAppSelector } from '../store/hooks';

const TITLE = 'Skipped files';

export function SkippedFilesScreen() {
  const { skippedItems } = useAppSelector(selectVaultOverview);
  const { onScroll } = useHeaderTitle(TITLE);
  const contentStyle = useScrollContentStyle();
  const items = sortNaturally(
    skippedItems,
    item => item.path,
    item => item.path,
  );
  const hasItems = items.length > 0;
  return (
    <>
      <FlatList
        data={items}
        keyExtractor={item => item.path}
        renderItem={({ item: { path, reason }, index }) => (
          <CardItem isFirst={index === 0} isLast={index === items.length - 1}>
            <View accessible>
              <Row
                icon={reason === 'unreadableDirectory' ? 'directoryMissing' : 'fileAlert'}
                title={path}
                titleProps={{ numberOfLines: 0 }}
                subtitle={getSkipMessage(reason)}
              />
            </View>
          </CardItem>
        )}
        onScroll={onScroll}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <ScreenTitle
            title={TITLE}
            subtitle={hasItems ? 'Tickjot leaves these exactly as they are.' : undefined}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="check"
            title="Nothing is skipped"
            message="Every note in your folder can be read."
          />
        }
      />
      {hasItems && (
        <ScreenFooter>
          <RescanButton />
        </ScreenFooter>
      )}
    </>
  );
}
