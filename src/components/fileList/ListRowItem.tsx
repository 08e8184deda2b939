import { StyleSheet } from 'react-native';
import type { ListRow } from '../../fileList/listRows';
import { getPlainText } from '../../markdown';
import { quoteTitle } from '../../taskRows/taskTitle';
import { SectionLabel } from '../SectionLabel';
import { DraggableTaskRow } from './DraggableTaskRow';

interface ListRowItemProps {
  row: ListRow;
  previousRow: ListRow | undefined;
  /** The next row, or the "+" row, continues this row's card. */
  isCardContinued: boolean;
  isHighlighted: boolean;
  isHiddenWhenDone: boolean;
}

export function ListRowItem({ row, previousRow, isCardContinued, ...taskProps }: ListRowItemProps) {
  if (row.type === 'heading') {
    return (
      <SectionLabel numberOfLines={3} style={!previousRow && styles.firstLabel}>
        {getPlainText(row.text)}
      </SectionLabel>
    );
  }
  const { task, depth, hiddenParent } = row;
  return (
    <DraggableTaskRow
      task={task}
      depth={depth}
      caption={hiddenParent ? `Part of ${quoteTitle(hiddenParent.text)}` : undefined}
      isFirst={previousRow?.type !== 'task'}
      isLast={!isCardContinued}
      {...taskProps}
    />
  );
}

const styles = StyleSheet.create({ firstLabel: { paddingTop: 0 } });
