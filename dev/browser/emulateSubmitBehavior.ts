import { TextInput, type TextInputProps } from 'react-native';
import { wrapRender } from './wrapRender';

/** react-native-web ignores `submitBehavior`, so Return would break the line in a multiline field. */
export function emulateSubmitBehavior(): void {
  wrapRender<TextInputProps>(TextInput, props => {
    const { submitBehavior = 'newline' } = props;
    if (!props.multiline || submitBehavior === 'newline') return props;
    return {
      ...props,
      onKeyPress(event) {
        props.onKeyPress?.(event);
        if (event.nativeEvent.key !== 'Enter') return;
        event.preventDefault();
        props.onSubmitEditing?.(event as never);
        if (submitBehavior === 'blurAndSubmit') (document.activeElement as HTMLElement).blur();
      },
    };
  });
}
