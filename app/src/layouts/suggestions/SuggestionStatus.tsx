// How the request for drafts is going. It also shows while a zone is being edited.
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { t } from '../../services/i18n';
import type { Suggester } from './useSuggestions';

/** With `onShow`, it also says when the drafts have come. */
type Props = { suggester: Suggester; onShow?: () => void };

export function SuggestionStatus({ suggester, onShow }: Props): ReactElement | null {
  const { state, isOpen } = suggester;
  if (state === 'waiting') {
    return (
      <Notice
        icon="timer-sand"
        text={t('layouts.suggest.waiting')}
        action={{ label: t('common.action.cancel'), onPress: suggester.cancel }}
      />
    );
  }
  if (state === 'failed') {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        text={t('layouts.suggest.failed')}
        action={{ label: t('common.action.retry'), onPress: suggester.retry }}
      />
    );
  }
  if (state !== 'ready' || !isOpen || !onShow) return null;
  return (
    <Notice
      icon="creation"
      text={t('layouts.suggest.ready')}
      action={{ label: t('layouts.suggest.show'), onPress: onShow }}
    />
  );
}
