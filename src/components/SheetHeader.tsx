import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme';
import { IconButton } from './IconButton';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';

/** A sheet's title, its optional accessory and a Close button, which VoiceOver users need. */
export function SheetHeader({ accessory, ...title }: Omit<ScreenTitleProps, 'variant'>) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <ScreenTitle
        {...title}
        variant="heading"
        accessory={
          <>
            {accessory}
            <IconButton
              icon="close"
              tone="neutral"
              size={36}
              label="Close"
              hint="Closes this sheet"
              onPress={() => navigation.goBack()}
              style={styles.close}
            />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin },
  close: { alignSelf: 'flex-start', marginHorizontal: -8 },
});
