import { useEffect } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { FeedbackForm } from '../components/feedback/FeedbackForm';
import { ScreenTitle } from '../components/ScreenTitle';
import { feedbackClosed } from '../feedback/feedbackSlice';
import { useHeaderTitle } from '../hooks/useHeaderTitle';
import { useScrollContentStyle } from '../hooks/useScreenInsets';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sizes } from '../theme';
import { announceMessage } from '../utils/announceMessage';

const TITLE = 'Feedback';

function FeedbackConfirmation({ onDone }: { onDone: () => void }) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    announceMessage('Feedback sent. Thank you.');
    return () => void dispatch(feedbackClosed());
  }, [dispatch]);
  return (
    <EmptyState icon="check" title="Thank you" message="Your message arrived.">
      <Button label="Done" hint="Goes back to Settings" onPress={onDone} />
    </EmptyState>
  );
}

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>) {
  const isSent = useAppSelector(state => state.feedback.status === 'sent');
  const { onScroll } = useHeaderTitle(TITLE);
  const contentStyle = useScrollContentStyle();
  return (
    <KeyboardAwareScrollView
      // Leaves room for the counter and the mic button below the field.
      bottomOffset={sizes.row}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      contentContainerStyle={contentStyle}
    >
      <ScreenTitle title={TITLE} subtitle="Only what you write here is sent. Never your files." />
      {isSent ? <FeedbackConfirmation onDone={() => navigation.goBack()} /> : <FeedbackForm />}
    </KeyboardAwareScrollView>
  );
}
