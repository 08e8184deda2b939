import { StyleSheet } from 'react-native';
import type { TreeRow } from '../../lists/treeRows';
import { sizes, spacing } from '../../theme';
import { isCloudFile } from '../../vault/fileFilter';
import { CardItem } from '../Card';
import { CloudFileRow } from './CloudFileRow';
import { DirectoryRow } from './DirectoryRow';
import { FileRow } from './FileRow';

const MAX_INDENTED_DEPTH = 7;

/** Only the first level gets a full indent, so that deep titles keep most of the width. */
function getIndent(depth: number): number {
  return depth === 0 ? 0 : sizes.indent + (Math.min(depth, MAX_INDENTED_DEPTH) - 1) * spacing.md;
}

interface TreeRowItemProps {
  row: TreeRow;
  onToggleDirectory: (directoryPath: string) => void;
}

export function TreeRowItem({ row, onToggleDirectory }: TreeRowItemProps) {
  const indent = getIndent(row.depth);
  const style = { paddingLeft: indent };

  function renderContent() {
    if (row.type === 'directory') {
      return (
        <DirectoryRow
          directory={row.directory}
          isExpanded={row.isExpanded}
          onToggle={onToggleDirectory}
          style={style}
        />
      );
    }
    if (isCloudFile(row.file)) return <CloudFileRow file={row.file} style={style} />;
    return <FileRow file={row.file} isTitleAmbiguous={row.isTitleAmbiguous} style={style} />;
  }

  return (
    <CardItem
      isFirst={row.isFirst}
      isLast={row.isLast}
      separatorInset={sizes.rowTextInset + indent}
      style={row.isLast && styles.lastRow}
    >
      {renderContent()}
    </CardItem>
  );
}

const styles = StyleSheet.create({ lastRow: { marginBottom: spacing.md } });
