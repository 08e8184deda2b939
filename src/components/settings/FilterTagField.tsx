import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { parseFilterTag } from '../../lists/filterTag';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { createStylesHook, radii, sizes, spacing, useTheme } from '../../theme';
import { announceMessage } from '../../utils/announceMessage';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { SectionFootnote, SectionLabel } from '../SectionLabel';

/** A new tag rescans the vault, so it is saved when editing ends and not on each keystroke. */
export function FilterTagField() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const savedTag = useAppSelector(state => state.settings.filterTag);
  const [input, setInput] = useState(savedTag);
  const { tag, error } = parseFilterTag(input);

  function saveTag() {
    if (tag !== undefined) dispatch(settingsChanged({ filterTag: tag }));
  }

  // A field that unmounts while it has the focus gets no blur event.
  const saveTagOnUnmount = useEffectEvent(saveTag);
  useEffect(() => () => saveTagOnUnmount(), []);

  useEffect(() => {
    if (error !== undefined) announceMessage(error);
  }, [error]);

  usePreventRemove(error !== undefined && input.trim() !== '', ({ data }) => {
    void dialogs
      .requestConfirmation({
        title: 'Discard this tag?',
        message: error,
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      .then(isConfirmed => {
        if (isConfirmed) navigation.dispatch(data.action);
      });
  });

  return (
    <>
      <SectionLabel>Tag</SectionLabel>
      <Card style={[styles.field, error !== undefined && styles.invalidField]}>
        <Icon name="tag" color={error === undefined ? colors.accent : colors.danger} />
        <AppTextInput
          aria-label="Tag"
          value={input}
          onChangeText={setInput}
          onBlur={saveTag}
          onSubmitEditing={saveTag}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          style={styles.input}
        />
      </Card>
      {error !== undefined && (
        <SectionFootnote role="alert" color="danger">
          {error}
        </SectionFootnote>
      )}
      <SectionLabel>To tag a note, start it with</SectionLabel>
      <View style={styles.example}>
        <AppText
          selectable
          variant="code"
          color="textMuted"
        >{`---\ntags: [${tag ?? savedTag}]\n---`}</AppText>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderColor: colors.cardBackground,
  },
  invalidField: { borderColor: colors.danger },
  input: { flex: 1, minHeight: sizes.row },
  example: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground,
  },
}));
