import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { ScreenFooter } from '../components/ScreenFooter';
import { TabScreen } from '../components/TabScreen';
import { FeatureList } from '../components/welcome/FeatureList';
import { WelcomeIllustration } from '../components/welcome/WelcomeIllustration';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sizes, spacing, useIsLargeText } from '../theme';
import { chooseDirectory } from '../vault/access';

export function WelcomeScreen() {
  const dispatch = useAppDispatch();
  // With a known directory, this screen appears only because access to it was lost.
  const lostDirectory = useAppSelector(state => state.vault.directory);
  const isLargeText = useIsLargeText();
  const [pickerStatus, setPickerStatus] = useState<'idle' | 'open' | 'failed'>('idle');

  async function openPicker() {
    setPickerStatus('open');
    const result = await dispatch(chooseDirectory());
    setPickerStatus(result === 'failed' ? 'failed' : 'idle');
  }

  return (
    <TabScreen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {lostDirectory ? (
          <EmptyState
            icon="directoryMissing"
            title="Choose your folder again"
            message={`Tickjot can’t open “${lostDirectory.name}” any more. It may have moved, or its cloud drive may be signed out. Your notes haven’t been changed.`}
          />
        ) : (
          <>
            {!isLargeText && <WelcomeIllustration />}
            <AppText role="heading" variant="title" style={styles.title}>
              Your notes,{'\n'}ready to tick off
            </AppText>
            <FeatureList />
          </>
        )}
      </ScrollView>
      <ScreenFooter>
        {pickerStatus === 'failed' && (
          <Notice
            icon="warning"
            title="That folder couldn’t be opened"
            message="Try again, or choose another folder."
          />
        )}
        <Button
          label="Choose folder"
          hint="Opens the folder picker"
          isBusy={pickerStatus === 'open'}
          onPress={() => void openPicker()}
        />
      </ScreenFooter>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: sizes.screenMargin },
  title: { textAlign: 'center' },
});
