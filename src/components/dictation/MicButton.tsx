import type { StyleProp, ViewStyle } from 'react-native';
import type { Dictation } from '../../dictation/useDictation';
import { IconButton } from '../IconButton';

interface MicButtonProps {
  dictation: Dictation;
  /** Tells the mics of one screen apart, such as "Dictate note". */
  label?: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Starts and stops dictation. Renders nothing when dictation is off or denied. */
export function MicButton({ dictation, label = 'Dictate', size = 40, style }: MicButtonProps) {
  if (!dictation.isAvailable) return null;
  return dictation.isActive ? (
    // No hint: VoiceOver would read it out while the microphone is open.
    <IconButton
      icon="stop"
      tone="accent"
      size={size}
      style={style}
      label="Stop dictation"
      hint=""
      onPress={() => void dictation.stop()}
    />
  ) : (
    <IconButton
      icon="mic"
      tone="accent"
      size={size}
      style={style}
      label={label}
      hint="Turns your speech into text on this iPhone"
      onPress={dictation.start}
    />
  );
}
