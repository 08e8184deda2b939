import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { ButtonBase, type ButtonBaseProps } from './ButtonBase';

interface TextButtonProps extends ButtonBaseProps {
  color?: ColorName;
  isStrong?: boolean;
}

export function TextButton({ color = 'accent', isStrong = false, ...button }: TextButtonProps) {
  return (
    <ButtonBase {...button}>
      <AppText
        variant={isStrong ? 'bodyStrong' : 'body'}
        color={button.isDisabled ? 'controlBorder' : color}
        maxFontSizeMultiplier={1.5}
      >
        {button.label}
      </AppText>
    </ButtonBase>
  );
}
