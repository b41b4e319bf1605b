// What a pull does, on phones and on the web.
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Loadable } from '../../services/api/hooks';
import { checkConnection, useConnection } from '../../services/connection';

/** On Android and the web, the scroll view passes itself in as `children`. */
export type PullProps = { query: Loadable; style?: StyleProp<ViewStyle>; children?: ReactNode };

export async function pullRefresh(
  query: Loadable,
  setRefreshing: (busy: boolean) => void,
): Promise<void> {
  if (!useConnection.getState().online) return checkConnection();
  setRefreshing(true);
  await query.refetch();
  setRefreshing(false);
}
