import { useEffect, useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { draftEditEnded } from '../../capture/captureDraftSlice';
import type { DraftField } from '../../dictation/useDraftField';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DictationNotice } from '../dictation/DictationNotice';
import { ComposerRow } from './ComposerRow';
import { DraftRow } from './DraftRow';
import { DraftRowLayout, draftRowStyles } from './DraftRowLayout';
import { LiveDraftRows } from './LiveDraftRows';
import { useScrollToRow } from './useScrollToRow';

interface DraftListProps {
  field: DraftField;
  onSubmit: () => void;
}

/** A pasted document must not freeze the sheet. Drafts that are not shown are still added. */
const MAX_VISIBLE_DRAFT_COUNT = 100;

const getBottom = ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.y + layout.height;

/** The drafts, then the running recording or the composer, then any notice and `children`. */
export function DraftList({ field, onSubmit, children }: PropsWithChildren<DraftListProps>) {
  const dispatch = useAppDispatch();
  const { drafts, composer, isSaving } = useAppSelector(state => state.captureDraft);
  const { isActive, noticeCode } = field.dictation;
  const [editingId, setEditingId] = useState<number | null>(null);
  const [isComposerFocused, setIsComposerFocused] = useState(false);
  const [rowBottoms, setRowBottoms] = useState<Record<number, number>>({});
  const [listBottom, setListBottom] = useState(0);
  // Only an empty sheet opens the keyboard, and the end of a recording never does.
  const [shouldAutoFocus, setShouldAutoFocus] = useState(
    drafts.length === 0 && composer.inputKind === 'typed',
  );
  if (isActive && shouldAutoFocus) setShouldAutoFocus(false);

  const isEndInUse = isActive || isComposerFocused || noticeCode !== null;
  const editingBottom = editingId === null ? undefined : rowBottoms[editingId];
  const scrollProps = useScrollToRow(editingBottom ?? (isEndInUse ? listBottom : null));

  // An edit also ends when another one starts, or when the sheet closes.
  useEffect(() => {
    if (editingId === null) return;
    return () => void dispatch(draftEditEnded(editingId));
  }, [dispatch, editingId]);

  function startEditing(draftId: number) {
    void field.dictation.stop();
    setEditingId(draftId);
  }

  function endEditing(draftId: number) {
    setEditingId(currentId => (currentId === draftId ? null : currentId));
  }

  function recordRowBottom(draftId: number, event: LayoutChangeEvent) {
    const bottom = getBottom(event);
    setRowBottoms(bottoms => ({ ...bottoms, [draftId]: bottom }));
  }

  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    >
      <View
        onLayout={event => setListBottom(getBottom(event))}
        style={[styles.list, isSaving && styles.locked]}
      >
        <Card>
          {drafts.slice(0, MAX_VISIBLE_DRAFT_COUNT).map(draft => (
            <DraftRow
              key={draft.id}
              draft={draft}
              isEditing={draft.id === editingId}
              onEditStart={() => startEditing(draft.id)}
              onEditEnd={() => endEditing(draft.id)}
              onLayout={event => recordRowBottom(draft.id, event)}
            />
          ))}
          {drafts.length > MAX_VISIBLE_DRAFT_COUNT && (
            <DraftRowLayout>
              <AppText color="textMuted" style={draftRowStyles.text}>
                and {drafts.length - MAX_VISIBLE_DRAFT_COUNT} more
              </AppText>
            </DraftRowLayout>
          )}
          {isActive ? (
            <LiveDraftRows input={composer} field={field} />
          ) : (
            <ComposerRow
              field={field}
              isFirst={drafts.length === 0}
              autoFocus={shouldAutoFocus}
              onSubmit={onSubmit}
              onFocusChange={setIsComposerFocused}
            />
          )}
        </Card>
        {noticeCode && <DictationNotice code={noticeCode} />}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
  list: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
});
