import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAppDispatch } from '../store/hooks';
import { useTheme } from '../theme';
import { restoreVault } from '../vault/access';

/** `isRescanning` covers only the scan that `rescanVault` started, not automatic ones. */
export function useRescan() {
  const dispatch = useAppDispatch();
  const [isRescanning, setIsRescanning] = useState(false);
  const rescanVault = () => {
    setIsRescanning(true);
    void dispatch(restoreVault()).finally(() => setIsRescanning(false));
  };
  return { isRescanning, rescanVault };
}

/** The `refreshControl` of a list that rescans the vault on a pull. */
export function useRescanControl() {
  const { colors } = useTheme();
  const { isRescanning, rescanVault } = useRescan();
  return (
    <RefreshControl
      refreshing={isRescanning}
      onRefresh={rescanVault}
      tintColor={colors.textMuted}
    />
  );
}
