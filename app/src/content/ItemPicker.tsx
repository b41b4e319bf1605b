// Choosing any number of assets, layouts and apps. They are handed over in the order chosen.
import { itemType, type ItemType } from '@signage/core/content/refs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { FormError } from '../components/forms/FormError';
import { FilterBar } from '../components/lists/FilterBar';
import { FilterButton } from '../components/lists/FilterButton';
import { Sheet } from '../components/overlays/Sheet';
import { AssetBrowser } from '../media/browse/AssetBrowser';
import { useNav } from '../navigation/useNav';
import { t } from '../services/i18n';
import { space } from '../theme';
import { ItemList } from './ItemList';

export type PickedItem = { type: ItemType; id: string };

const ICONS = {
  asset: 'image-multiple-outline',
  layout: 'view-quilt-outline',
  app: 'puzzle-outline',
};

type Props = {
  /** How many more fit. */
  room: number;
  onAdd: (items: PickedItem[]) => void;
  onClose: () => void;
  /** Closes the sheet that this one is in as well, before another view opens. */
  onLeave?: () => void;
};

export function ItemPicker({ room, onAdd, onClose, onLeave = onClose }: Props): ReactElement {
  const nav = useNav();
  const [type, setType] = useState<ItemType>('asset');
  const [picked, setPicked] = useState<PickedItem[]>([]);
  const selectedIds = picked.map(({ id }) => id);
  const count = picked.length;
  const toggle = (item: PickedItem): void =>
    setPicked((all) =>
      all.some(({ id }) => id === item.id)
        ? all.filter(({ id }) => id !== item.id)
        : [...all, item],
    );
  const create = (): void => {
    onLeave();
    nav.push(type === 'layout' ? 'LayoutDesigner' : 'AppCatalogue');
  };

  const footer = (
    <>
      <FormError message={count > room ? t('content.tooMany', { count: room }) : undefined} />
      <Button
        label={count ? t('content.add', { count }) : t('content.choose')}
        disabled={count === 0 || count > room}
        onPress={() => onAdd(picked)}
      />
    </>
  );
  return (
    <Sheet tall title={t('content.title')} onClose={onClose} footer={footer}>
      <View style={styles.types}>
        <FilterBar>
          {itemType.options.map((option) => (
            <FilterButton
              key={option}
              icon={ICONS[option]}
              label={t(`content.type.${option}`)}
              count={picked.filter((item) => item.type === option).length || undefined}
              active={option === type}
              onPress={() => setType(option)}
            />
          ))}
        </FilterBar>
      </View>
      {/* Only hidden, so that it keeps its folder and still hears of its uploads. */}
      <View style={type === 'asset' ? styles.shown : styles.hidden}>
        <AssetBrowser
          multiple
          selectedIds={selectedIds}
          onPick={({ id }) => toggle({ type: 'asset', id })}
        />
      </View>
      {type !== 'asset' && (
        <ItemList
          key={type}
          type={type}
          icon={ICONS[type]}
          selectedIds={selectedIds}
          onPick={(id) => toggle({ type, id })}
          // Leaving would drop what is ticked.
          onCreate={count === 0 ? create : undefined}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  types: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
