// An asset's name, place, type, size and date, and its original file.
import type { AssetDetail } from '@signage/core/media/asset';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { Row } from '../../components/lists/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { toast } from '../../services/feedback/toast';
import { formatBytes, formatCount, formatDate, formatDuration } from '../../services/format';
import { t } from '../../services/i18n';
import { serverUrl } from '../../services/server';
import { space } from '../../theme';

type Props = { asset: AssetDetail };

export function AssetFacts({ asset }: Props): ReactElement {
  const { kind, width, height, duration_s, page_count, original_url } = asset;
  const facts = [
    ['name', asset.name],
    ['folder', asset.path.map(({ name }) => name).join(' › ') || t('media.root')],
    ['type', t(`media.kind.${kind}`, { format: asset.mime.replace(/.*\//, '').toUpperCase() })],
    ['dimensions', width && height && `${width} × ${height}`],
    ['length', kind === 'video' && duration_s && formatDuration(duration_s)],
    ['pages', page_count && formatCount(page_count)],
    ['size', formatBytes(asset.bytes)],
    ['added', formatDate(asset.created_at)],
  ] as const;
  return (
    <View>
      <SectionTitle title={t('media.facts.title')} />
      {facts.map(([fact, value]) =>
        value ? (
          <View key={fact} style={styles.fact}>
            <Hint>{t(`media.facts.${fact}`)}</Hint>
            <Text selectable variant="bodyMedium" style={styles.value}>
              {value}
            </Text>
          </View>
        ) : null,
      )}
      {original_url && (
        <Row
          flush
          chevron
          icon="open-in-new"
          title={t('media.facts.original')}
          onPress={() => Linking.openURL(serverUrl(original_url)).catch(toast.error)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.lg, paddingVertical: 6 },
  value: { flex: 1, textAlign: 'right' },
});
