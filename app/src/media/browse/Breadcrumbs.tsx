// The folders that lead to the open one. A long trail scrolls, and shows its end.
import type { Crumb } from '@signage/core/media/asset';
import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { t } from '../../services/i18n';
import { radius, space, TOUCH, useTheme } from '../../theme';

type Props = { path: Crumb[]; onOpen: (folderId: string | null) => void };

export function Breadcrumbs({ path, onOpen }: Props): ReactElement {
  const { colors } = useTheme();
  const trail = useRef<ScrollView>(null);
  const crumbs = [{ id: null, name: t('media.root') }, ...path];
  return (
    <ScrollView
      ref={trail}
      horizontal
      role="group"
      aria-label={t('media.folder.trail')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => trail.current?.scrollToEnd({ animated: false })}
      style={styles.trail}
      contentContainerStyle={styles.crumbs}>
      {crumbs.map(({ id, name }, index) => {
        const isOpen = index === path.length;
        return (
          <Fragment key={id ?? 'root'}>
            {index > 0 && <Icon name="chevron-right" size={16} />}
            <TouchableRipple
              borderless
              role="button"
              disabled={isOpen}
              onPress={() => onOpen(id)}
              style={styles.crumb}>
              <Text
                variant="labelLarge"
                numberOfLines={1}
                style={{ color: isOpen ? colors.onSurface : colors.primary }}>
                {name}
              </Text>
            </TouchableRipple>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  trail: { flexGrow: 0, flexShrink: 0 },
  crumbs: { alignItems: 'center' },
  crumb: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: 200,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
});
