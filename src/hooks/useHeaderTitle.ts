import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { typography } from '../theme';

/** Shows `title` in the native header once the screen's large title has scrolled out of view. */
export function useHeaderTitle(title: string) {
  const navigation = useNavigation();
  const [isScrolled, setIsScrolled] = useState(false);
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: isScrolled ? title : '',
      headerShadowVisible: isScrolled,
    });
  }, [isScrolled, navigation, title]);

  const setScrollOffset = (offset: number) => setIsScrolled(offset > typography.title.lineHeight);
  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    setScrollOffset(event.nativeEvent.contentOffset.y);
  return { onScroll, setScrollOffset };
}
