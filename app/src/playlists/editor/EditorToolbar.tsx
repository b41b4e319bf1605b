// Above the rows: preview, transition, schedule and versions, then whatever needs attention.
import { transition } from '@signage/core/content/refs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanNotice } from '../../accounts/PlanNotice';
import { useKeyboardShown } from '../../apps/useKeyboardShown';
import { Notice } from '../../components/Notice';
import { Tool } from '../../components/Tool';
import { useNav } from '../../navigation/useNav';
import { useAccount } from '../../services/account';
import { showActions } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { space } from '../../theme';
import { OrientationNotice } from './OrientationNotice';
import type { Editor } from './useEditor';

const TRANSITION_ICONS = { cut: 'flip-horizontal', fade: 'transition' };

type Props = { editor: Editor; onPreview: () => void; onReview: () => void };

export function EditorToolbar({ editor, onPreview, onReview }: Props): ReactElement | null {
  const { saved, design, stale } = editor;
  const nav = useNav();
  const edit = useEditGuard();
  const expired = useAccount().organization.plan_status === 'expired';
  // With a keyboard up, a small phone needs this room for rows.
  if (useKeyboardShown()) return null;
  const chooseTransition = (): void =>
    showActions(
      t('playlists.transition.title'),
      transition.options.map((option) => ({
        label: t(`playlists.transition.${option}`),
        hint: t(`playlists.transition.${option}Hint`),
        icon: TRANSITION_ICONS[option],
        selected: option === design.transition,
        onPress: () => editor.edit((now) => ({ ...now, transition: option })),
      })),
    );

  return (
    <>
      <View style={styles.tools}>
        <Tool
          icon="play-outline"
          label={t('playlists.preview.title')}
          disabled={design.items.length === 0}
          onPress={onPreview}
        />
        {edit.visible && (
          <Tool
            icon={TRANSITION_ICONS[design.transition]}
            label={t(`playlists.transition.${design.transition}State`)}
            disabled={edit.disabled}
            onPress={edit.guard(chooseTransition)}
          />
        )}
        <Tool
          icon="calendar-clock-outline"
          label={t('playlists.schedule')}
          disabled={!saved}
          onPress={() => nav.push('Schedules', { content_id: editor.key })}
        />
        <Tool
          icon="history"
          label={t('playlists.versions.title')}
          disabled={!saved}
          onPress={() => nav.push('PlaylistVersions', { id: editor.key })}
        />
      </View>
      {expired && <PlanNotice />}
      {!saved && editor.query && (
        <Notice tone="warning" icon="delete-alert-outline" text={t('playlists.draft.orphan')} />
      )}
      {stale && (
        <Notice
          tone="warning"
          icon="account-edit-outline"
          text={t('playlists.stale.notice', { version: editor.latest.version })}
          action={{ label: t('playlists.stale.review'), onPress: edit.guard(onReview) }}
        />
      )}
      {saved && !stale && <OrientationNotice editor={editor} screens={saved.screens} />}
    </>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row', gap: space.sm } });
