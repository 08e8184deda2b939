import { useNavigation } from '@react-navigation/native';
import type { ViewStyle } from 'react-native';
import { getFileName } from '../../vault/paths';
import type { VaultFile } from '../../vault/types';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { ProgressRing } from '../ProgressRing';
import { Chevron, Row } from '../Row';

interface FileRowProps {
  file: VaultFile;
  /** A sibling has the same title, so the row also shows the file name. */
  isTitleAmbiguous: boolean;
  style: ViewStyle;
}

export function FileRow({ file, isTitleAmbiguous, style }: FileRowProps) {
  const navigation = useNavigation();
  const { id, title, openCount } = file;
  const totalCount = file.tasks.length;
  const fileName = isTitleAmbiguous ? getFileName(id) : undefined;
  return (
    <AppPressable
      aria-label={[title, fileName, `${openCount} of ${totalCount} open`]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Opens this list"
      feedback="highlight"
      onPress={() => navigation.navigate('FileList', { fileId: id })}
      style={style}
    >
      <Row
        leading={
          <ProgressRing size="small" doneCount={totalCount - openCount} totalCount={totalCount} />
        }
        title={title}
        subtitle={fileName}
        detail={
          <AppText variant="note" color="textMuted">
            <AppText variant="noteStrong">{openCount}</AppText>/{totalCount}
          </AppText>
        }
        trailing={<Chevron />}
      />
    </AppPressable>
  );
}
