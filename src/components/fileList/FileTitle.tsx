import { formatDirectoryPath } from '../../lists/formatDirectoryPath';
import { useAppSelector } from '../../store/hooks';
import { getDirectoryPath } from '../../vault/paths';
import { ProgressRing } from '../ProgressRing';
import { ScreenTitle } from '../ScreenTitle';

interface FileTitleProps {
  fileId: string;
  title: string;
  totalCount?: number;
  openCount?: number;
}

export function FileTitle({ fileId, title, totalCount = 0, openCount = 0 }: FileTitleProps) {
  const rootName = useAppSelector(state => state.vault.directory?.name ?? '');
  const location = formatDirectoryPath(getDirectoryPath(fileId), rootName);
  const doneCount = totalCount - openCount;
  if (totalCount === 0) return <ScreenTitle title={title} subtitle={location} />;
  return (
    <ScreenTitle
      title={title}
      subtitle={`${location} · ${doneCount} of ${totalCount} done`}
      accessory={<ProgressRing doneCount={doneCount} totalCount={totalCount} />}
    />
  );
}
