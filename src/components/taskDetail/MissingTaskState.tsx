import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { useScrollContentStyle } from '../../hooks/useScreenInsets';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

const MISSING_STATE = {
  icon: 'fileAlert',
  title: 'This task is no longer here',
  message: 'It was reworded, moved or deleted in another app.',
} as const;

const PENDING_STATE = {
  icon: 'cloudDownload',
  title: 'Waiting for the file',
  message: 'The task appears here once its file has loaded.',
} as const;

export function MissingTaskState({ isFilePending = false }: { isFilePending?: boolean }) {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={useScrollContentStyle()}>
      <EmptyState {...(isFilePending ? PENDING_STATE : MISSING_STATE)}>
        <Button
          label="Back to the list"
          hint="Closes this screen"
          variant="tonal"
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </ScrollView>
  );
}
