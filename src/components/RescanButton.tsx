import type { StyleProp, ViewStyle } from 'react-native';
import { useRescan } from '../lists/useRescan';
import { Button } from './Button';

export function RescanButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { isRescanning, rescanVault } = useRescan();
  return (
    <Button
      variant="tonal"
      label="Rescan"
      hint="Reads your folder again"
      isBusy={isRescanning}
      onPress={rescanVault}
      style={style}
    />
  );
}
