import { useServices } from '../services/ServicesContext';
import { Button } from './Button';

/** The next step of a screen whose permission was denied. */
export function OpenSettingsButton() {
  const { links } = useServices();
  return (
    <Button
      label="Open iPhone Settings"
      hint="Opens Tickjot’s permissions"
      onPress={() => void links.openSystemSettings()}
    />
  );
}
