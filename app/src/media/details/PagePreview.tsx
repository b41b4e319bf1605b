// A document's pages, turned by swiping or with the arrows.
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { IconAction } from '../../components/IconAction';
import { t } from '../../services/i18n';
import { serverUrl } from '../../services/server';
import { space } from '../../theme';

type Props = { urls: string[]; width: number; style: StyleProp<ViewStyle> };

export function PagePreview({ urls, width, style }: Props): ReactElement {
  const pages = useRef<FlatList<string>>(null);
  const [shown, setShown] = useState(0);
  const label = (index: number): string =>
    t('media.page.of', { page: index + 1, total: urls.length });
  const turnTo = (index: number): void => {
    setShown(index);
    pages.current?.scrollToIndex({ index, animated: false });
  };
  return (
    <View>
      <View style={style}>
        <FlatList
          ref={pages}
          tabIndex={0}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={urls}
          initialNumToRender={2}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          keyExtractor={(_, index) => String(index)}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item, index }) => (
            <Image
              accessibilityLabel={label(index)}
              source={{ uri: serverUrl(item) }}
              contentFit="contain"
              style={{ width, height: StyleSheet.flatten(style)?.height }}
            />
          )}
        />
      </View>
      {urls.length > 1 && (
        <View style={styles.controls}>
          <IconAction
            icon="chevron-left"
            label={t('media.page.previous')}
            disabled={shown <= 0}
            onPress={() => turnTo(shown - 1)}
          />
          <Text variant="labelLarge" aria-live="polite">
            {label(shown)}
          </Text>
          <IconAction
            icon="chevron-right"
            label={t('media.page.next')}
            disabled={shown >= urls.length - 1}
            onPress={() => turnTo(shown + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    marginBottom: -space.md,
  },
});
