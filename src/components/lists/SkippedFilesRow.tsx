import { useNavigation } from '@react-navigation/native';
import { useTheme } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { PressableRow } from '../Row';

export function SkippedFilesRow({ skippedCount }: { skippedCount: number }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Card>
      <PressableRow
        leading={<Icon name="fileAlert" color={colors.textMuted} />}
        title="Some files were skipped"
        titleProps={{ color: 'textMuted' }}
        value={skippedCount.toLocaleString()}
        hint="Shows which ones, and why"
        onPress={() => navigation.navigate('SkippedFiles')}
      />
    </Card>
  );
}
