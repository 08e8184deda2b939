import { useServices } from '../services/ServicesContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface PermittedDataStatusProps {
  status: 'loading' | 'denied' | 'failed';
  /** A plural noun, such as "calendars". */
  subject: string;
  deniedTitle: string;
  deniedMessage: string;
  onRetry: () => void;
}

/** What a screen shows while `usePermittedData` has no data for it. */
export function PermittedDataStatus({
  status,
  subject,
  deniedTitle,
  deniedMessage,
  onRetry,
}: PermittedDataStatusProps) {
  const { links } = useServices();
  if (status === 'loading') return <EmptyState title={`Getting your ${subject}…`} />;
  if (status === 'failed') {
    return (
      <EmptyState icon="warning" tone="amber" title={`Your ${subject} didn’t load`}>
        <Button label="Try again" hint={`Loads your ${subject} again`} onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="lock" title={deniedTitle} message={deniedMessage}>
      <Button
        label="Open iPhone Settings"
        hint="Opens Tickjot’s permissions"
        onPress={() => void links.openSystemSettings()}
      />
    </EmptyState>
  );
}
