// A folder in the grid, with what it holds.
import type { Folder } from '@signage/core/media/asset';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { TintedCard } from '../../components/TintedCard';
import { t } from '../../services/i18n';
import { space, useTheme } from '../../theme';

export function contentsOf({ asset_count, folder_count }: Folder): string {
  const parts = [
    asset_count > 0 && t('media.folder.files', { count: asset_count }),
    folder_count > 0 && t('media.folder.folders', { count: folder_count }),
  ];
  return parts.filter(Boolean).join(', ') || t('media.folder.nothing');
}

type Props = { folder: Folder; onPress: () => void; onLongPress?: () => void };

export function FolderTile({ folder, ...presses }: Props): ReactElement {
  const { colors } = useTheme();
  const contents = contentsOf(folder);
  return (
    <TintedCard
      {...presses}
      accessibilityLabel={t('media.folder.label', { name: folder.name, contents })}
      style={styles.tile}>
      <Icon name="folder" color={colors.primary} />
      <View style={styles.words}>
        <Text variant="titleSmall" numberOfLines={1}>
          {folder.name}
        </Text>
        <Hint small lines={1}>
          {contents}
        </Hint>
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', margin: space.xs, paddingVertical: space.sm },
  words: { flex: 1 },
});
