import { View, type ViewStyle } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { useTheme } from '../../theme';
import { downloadFile } from '../../vault/access';
import type { VaultFile } from '../../vault/types';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PillButton } from '../Pill';
import { Row } from '../Row';

export function CloudFileRow({ file, style }: { file: VaultFile; style: ViewStyle }) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const hasFailed = file.status === 'downloadFailed';
  return (
    <View accessible={!hasFailed} style={style}>
      <Row
        leading={
          <Icon name={hasFailed ? 'cloudAlert' : 'cloudDownload'} color={colors.textMuted} />
        }
        title={file.title}
        titleProps={{ color: 'textMuted' }}
        detail={
          hasFailed ? (
            <PillButton
              tone="accent"
              label="Retry"
              accessibilityLabel={`Retry downloading ${file.title}`}
              hint="The last download failed"
              onPress={() => void dispatch(downloadFile(file.path))}
            />
          ) : (
            <AppText variant="caption" color="textMuted">
              Downloading…
            </AppText>
          )
        }
      />
    </View>
  );
}
