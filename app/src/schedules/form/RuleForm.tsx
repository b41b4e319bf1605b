// Writes a rule, reading it back as a sentence and showing its conflicts as it changes.
import type { ScheduleRule } from '@signage/core/schedules/rule';
import { useState, type ReactElement } from 'react';
import { EditIconAction } from '../../components/EditControls';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ScrollBody } from '../../components/ScrollBody';
import { useNav } from '../../navigation/useNav';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { ProgrammeField } from '../fields/ProgrammeField';
import { showRuleActions } from '../list/ruleActions';
import { sayRule } from '../words';
import { Conflicts } from './Conflicts';
import { DraftPreview } from './DraftPreview';
import { PriorityField } from './PriorityField';
import { RuleFooter } from './RuleFooter';
import type { RuleStart } from './ruleValues';
import { TargetField } from './TargetField';
import { TimingFields } from './TimingFields';
import { useConflicts } from './useConflicts';
import { useRuleForm } from './useRuleForm';

type Props = { start: RuleStart; saved: ScheduleRule | undefined };

export function RuleForm({ start, saved }: Props): ReactElement {
  const nav = useNav();
  const form = useRuleForm(start.values, saved?.id);
  const { values, errors, draft, onChange } = form;
  const [content, setContent] = useState(start.content);
  const [target, setTarget] = useState(start.target);
  const [previewing, setPreviewing] = useState(false);
  const conflicts = useConflicts(draft);
  const report = draft && conflicts.data;
  const disabled = !useEditGuard().allowed;
  const fields = { values, errors, disabled, onChange };

  return (
    <Page
      title={t(saved ? 'schedules.rule.title' : 'schedules.rule.newTitle')}
      loading={conflicts.isFetching}
      actions={
        saved && (
          <EditIconAction
            icon="dots-vertical"
            label={t('common.action.more')}
            onPress={() => showRuleActions(saved, nav, form.close)}
          />
        )
      }
      footer={
        <RuleFooter
          sentence={sayRule(values, target?.time_zone ?? null)}
          problem={form.problem}
          report={report}
          saving={form.saving}
          onPreview={report && (() => setPreviewing(true))}
          onSave={form.submit}
        />
      }>
      <ScrollBody>
        {saved?.paused && (
          <Notice tone="warning" icon="pause" text={t('schedules.rule.pausedNotice')} />
        )}
        <ProgrammeField
          value={content}
          error={errors.content_id}
          disabled={disabled}
          onChange={(picked) => {
            setContent(picked);
            onChange({ content_type: picked.type, content_id: picked.id });
          }}
        />
        <TargetField {...fields} name={target?.name} onLabel={setTarget} />
        <TimingFields {...fields} />
        <PriorityField {...fields} />
        <Conflicts draft={draft} query={conflicts} />
      </ScrollBody>
      {previewing && draft && report && (
        <DraftPreview draft={draft} report={report} onClose={() => setPreviewing(false)} />
      )}
    </Page>
  );
}
