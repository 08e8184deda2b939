import { Keyboard, StyleSheet, View } from 'react-native';
import { useFieldDictation } from '../../dictation/useFieldDictation';
import { feedbackEdited } from '../../feedback/feedbackSlice';
import { isFeedbackSendable } from '../../feedback/feedbackText';
import { sendFeedback } from '../../feedback/sendFeedback';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { SwitchRow } from '../SwitchRow';
import { FeedbackField } from './FeedbackField';

export function FeedbackForm() {
  const dispatch = useAppDispatch();
  const { text, includeDevice, status } = useAppSelector(state => state.feedback);
  const isSending = status === 'sending';
  const dictation = useFieldDictation({
    value: text,
    onChangeText: nextText => dispatch(feedbackEdited({ text: nextText })),
  });

  async function submitFeedback() {
    Keyboard.dismiss();
    await dictation.finish();
    await dispatch(sendFeedback());
  }

  return (
    <View style={styles.form}>
      <FeedbackField dictation={dictation} isEditable={!isSending} />
      <Card>
        <SwitchRow
          title="Include device details"
          subtitle="Phone model and app version"
          hint="Adds them to your message"
          isOn={includeDevice}
          isDisabled={isSending}
          onChange={isOn => dispatch(feedbackEdited({ includeDevice: isOn }))}
        />
      </Card>
      {status === 'failed' && (
        <Notice
          icon="wifiOff"
          title="No connection – try again later"
          message="Your draft is saved."
        />
      )}
      <Button
        label="Send"
        hint="Sends your message to the makers of Tickjot"
        isBusy={isSending}
        isDisabled={!isFeedbackSendable(text)}
        onPress={() => void submitFeedback()}
        style={styles.sendButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  sendButton: { marginTop: spacing.sm },
});
