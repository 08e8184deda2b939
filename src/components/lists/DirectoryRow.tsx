import type { ViewStyle } from 'react-native';
import type { DirectoryNode } from '../../lists/directoryTree';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Chevron, Row } from '../Row';

interface DirectoryRowProps {
  directory: DirectoryNode;
  isExpanded: boolean;
  onToggle: (directoryPath: string) => void;
  style: ViewStyle;
}

export function DirectoryRow({ directory, isExpanded, onToggle, style }: DirectoryRowProps) {
  const { name, path, openCount } = directory;
  return (
    <AppPressable
      aria-label={`${name}, folder, ${openCount} open`}
      accessibilityHint={isExpanded ? 'Hides its lists' : 'Shows its lists'}
      aria-expanded={isExpanded}
      feedback="highlight"
      onPress={() => onToggle(path)}
      style={style}
    >
      <Row
        icon={isExpanded ? 'directoryOpen' : 'directory'}
        title={name}
        titleProps={{ variant: 'bodyStrong' }}
        detail={
          openCount > 0 && (
            <AppText variant="note" color="textMuted">
              {openCount.toLocaleString()}
            </AppText>
          )
        }
        trailing={<Chevron isExpanded={isExpanded} />}
      />
    </AppPressable>
  );
}
