// Registers this phone for pushes while someone is signed in, and shows those that come.
import { alertRoutes, type Push } from '@signage/core/alerts/api';
import * as Device from 'expo-device';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { call } from '../../services/api/client';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { onMessage, useMessage } from '../../services/realtime/messages';
import { refreshSoon } from '../../services/realtime/refreshSoon';
import { beforeSignOut } from '../../services/signOut';
import { notifier } from './notifier';
import type { PushGateway } from './PushGateway';
import { createSocketGateway } from './socketGateway';
import { openPush, useOpenPush } from './useOpenPush';

function showInApp(push: Push): void {
  toast.info(`${push.title}\n${push.body}`, {
    label: t('alerts.open'),
    onPress: () => openPush(push),
  });
}

type Props = { gateway?: PushGateway };

export function PushRelay(props: Props): null {
  const [gateway] = useState(() => props.gateway ?? createSocketGateway());
  useMessage('alerts', () => refreshSoon('alerts'));
  useOpenPush();

  useEffect(() => {
    const token = gateway.register();
    const platform = Platform.OS === 'web' ? 'web' : (Device.osName ?? Platform.OS);
    const announce = async (): Promise<unknown> =>
      call(alertRoutes.addPushToken, { body: { token: await token, platform } });
    const stops = [
      gateway.onReceive(showInApp),
      notifier.onTap(openPush),
      // Sent on each connection, so a start without network or a failure mends itself.
      onMessage('ready', () => void announce().catch(() => undefined)),
      beforeSignOut(notifier.clear),
      beforeSignOut(async () =>
        call(alertRoutes.removePushToken, { params: { token: await token } }),
      ),
    ];
    return () => {
      for (const stop of stops) stop();
      void gateway.unregister();
    };
  }, [gateway]);
  return null;
}
