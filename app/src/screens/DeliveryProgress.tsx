// Did it arrive? "On 176 of 180 screens", live, and the names of the rest.
import { screenRoutes, type Delivery, type DeliveryRequest } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../components/Button';
import { Hint } from '../components/Hint';
import { Icon } from '../components/Icon';
import { IconAction } from '../components/IconAction';
import { PagedList } from '../components/lists/PagedList';
import { Meter } from '../components/Meter';
import { Sheet } from '../components/overlays/Sheet';
import { TintedCard } from '../components/TintedCard';
import { useNav } from '../navigation/useNav';
import { sayList } from '../schedules/words';
import { useApiPages } from '../services/api/hooks';
import { t } from '../services/i18n';
import { space, useTheme } from '../theme';
import { SCREEN_STATES } from './LiveScreens';
import { ScreenCard } from './ScreenCard';

const PLACES_NAMED = 2;
const pendingIn = (delivery: Delivery): Delivery['pending'] => delivery.pending;

/** A chain's screens share their names, so several are told by where they are. */
function sayWaiting(screens: Screen[], count: number): string {
  const places = [...new Set(screens.map((screen) => screen.location_name))];
  const named = places.slice(0, PLACES_NAMED);
  if (places.length > named.length || count > screens.length) {
    named.push(t('screens.delivery.elsewhere'));
  }
  return t('screens.delivery.waiting', { count, name: screens[0]?.name, places: sayList(named) });
}

type Props = {
  of: DeliveryRequest;
  /** What was sent, such as a playlist's name. */
  label?: string;
  onDismiss?: () => void;
};

/** Shows nothing if the change reaches no screen. */
export function DeliveryProgress({ of, label, onDismiss }: Props): ReactElement | null {
  const nav = useNav();
  const { tones } = useTheme();
  const [listing, setListing] = useState(false);
  const pending = useApiPages(screenRoutes.delivery, { body: of }, pendingIn, {
    alsoOn: [SCREEN_STATES],
    keepPrevious: false,
    live: true,
  });
  if (!pending.firstPage?.total) return null;

  const { total, delivered } = pending.firstPage;
  const left = total - delivered;
  const tone = left === 0 ? 'good' : 'info';
  const open = ({ id }: Screen): void => {
    setListing(false);
    nav.push('ScreenDetail', { id });
  };
  return (
    <TintedCard tone={tone} style={styles.card}>
      <View style={styles.row}>
        <Icon name={left === 0 ? 'check-all' : 'progress-download'} color={tones[tone].main} />
        <View aria-live="polite" style={styles.words}>
          <Text variant="titleSmall">
            {t('screens.delivery.progress', { delivered, count: total })}
          </Text>
          {label && <Hint small>{label}</Hint>}
        </View>
        {onDismiss && (
          <IconAction icon="close" label={t('screens.delivery.dismiss')} onPress={onDismiss} />
        )}
      </View>
      {left > 0 && (
        <>
          <View style={styles.meter}>
            <Meter share={delivered / total} />
          </View>
          <View style={styles.row}>
            <View style={styles.words}>
              <Hint small lines={2}>
                {sayWaiting(pending.items ?? [], left)}
              </Hint>
            </View>
            <Button
              mode="text"
              label={t('screens.delivery.show')}
              onPress={() => setListing(true)}
            />
          </View>
        </>
      )}
      {listing && (
        <Sheet tall title={t('screens.delivery.pending')} onClose={() => setListing(false)}>
          <PagedList
            cards
            list={pending}
            empty={{ icon: 'check-all', title: t('screens.delivery.none') }}
            renderItem={({ item }) => <ScreenCard withLocation screen={item} onPress={open} />}
          />
        </Sheet>
      )}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, paddingRight: space.xs, gap: 0 },
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, paddingVertical: space.xs },
  meter: { paddingRight: space.sm, paddingTop: space.xs },
});
