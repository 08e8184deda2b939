import { Component, type PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { createStylesHook, sizes } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="warning"
        tone="amber"
        title="Something went wrong"
        message="Tickjot couldn’t show this screen. Your notes are safe."
      >
        <Button label="Try again" hint="Reloads the screen" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.screenBackground },
  content: { flexGrow: 1, padding: sizes.screenMargin },
}));
