import { useState } from 'react';
import { useAppDispatch } from '../store/hooks';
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
