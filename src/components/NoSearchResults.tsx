import { View } from 'react-native';
import { EmptyState } from './EmptyState';

/** The wrapper does not grow, so the text stays near the search field and above the keyboard. */
export function NoSearchResults({ title, message }: { title: string; message: string }) {
  return (
    <View>
      <EmptyState icon="search" tone="neutral" title={title} message={message} />
    </View>
  );
}
