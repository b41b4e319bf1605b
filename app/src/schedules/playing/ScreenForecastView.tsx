// What a screen plays at any date and time, and why.
import { forecastRoutes } from '@signage/core/schedules/api';
import { instantAt, wallTime, type WallTime } from '@signage/core/schedules/wallClock';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { ScrollBody } from '../../components/ScrollBody';
import { TintedCard } from '../../components/TintedCard';
import { ContentPreview } from '../../content/ContentPreview';
import { useNav } from '../../navigation/useNav';
import type { ViewProps } from '../../navigation/views';
import { useScreen } from '../../screens/details/useScreen';
import { useApiQuery } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { DateField } from '../fields/DateField';
import { FieldPair } from '../fields/FieldPair';
import { TimeField } from '../fields/TimeField';
import { SCHEDULE_INPUTS } from '../resources';
import { sayZone } from '../words';
import { Reason } from './Reason';

export function ScreenForecastView({ route }: ViewProps<'ScreenForecast'>): ReactElement {
  const { screen_id } = route.params;
  const nav = useNav();
  const screen = useScreen(screen_id).data;
  const [at, setAt] = useState<string>();
  const query = useApiQuery(
    forecastRoutes.explain,
    { query: { screen_id, at } },
    { alsoOn: SCHEDULE_INPUTS, keepPrevious: true },
  );
  return (
    <Page
      title={t('schedules.why.forecast')}
      subtitle={screen && `${screen.name} · ${sayZone(screen.time_zone)}`}
      query={query}>
      <Loaded query={query}>
        {(explanation) => {
          const { time_zone, current, next } = explanation;
          const { content, rule } = current;
          const shown = wallTime(Date.parse(at ?? explanation.at), time_zone);
          const go = (to: Partial<WallTime>): void =>
            setAt(new Date(instantAt({ ...shown, ...to }, time_zone)).toISOString());
          return (
            <ScrollBody>
              <FieldPair>
                <DateField
                  label={t('schedules.why.date')}
                  value={shown.date}
                  onChange={(date) => go({ date })}
                />
                <TimeField
                  label={t('schedules.why.time')}
                  value={shown.time}
                  onChange={(time) => go({ time })}
                />
              </FieldPair>
              <ContentPreview
                key={content?.id}
                source={content && { saved: { type: content.type, id: content.id } }}
                placeholder={content ? undefined : t('schedules.idle')}
                orientation={screen?.orientation ?? undefined}
                timeZone={time_zone}
                at={explanation.at}
              />
              <TintedCard>
                <Reason explanation={explanation} />
              </TintedCard>
              {next && (
                <Button
                  mode="tonal"
                  icon="skip-next"
                  label={t('schedules.why.skip')}
                  onPress={() => setAt(next.at)}
                />
              )}
              {rule && (
                <Button
                  mode="text"
                  label={t('schedules.why.openRule')}
                  onPress={() => nav.push('ScheduleRule', { id: rule.id })}
                />
              )}
            </ScrollBody>
          );
        }}
      </Loaded>
    </Page>
  );
}
