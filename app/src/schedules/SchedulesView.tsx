// A screen's or a location's calendar, and the list of rules.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditButton, EditFab } from '../components/EditControls';
import { Page } from '../components/Page';
import { useNav } from '../navigation/useNav';
import type { ViewProps } from '../navigation/views';
import { t } from '../services/i18n';
import { space } from '../theme';
import { SPANS } from './calendar/spans';
import { PlaceButton } from './PlaceButton';
import { idsOf, usePlace } from './places';
import { ScheduleTabs, useScheduleTabs } from './ScheduleTabs';

export function SchedulesView({ route }: ViewProps<'Schedules'>): ReactElement {
  return <View />;
}
