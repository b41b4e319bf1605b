// The state of the rule form: its values, their faults, and saving them.
import { ruleRoutes } from '@signage/core/schedules/api';
import { ruleInput, type DraftRule, type RuleInput } from '@signage/core/schedules/rule';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useNav } from '../../navigation/useNav';
import { save } from '../../services/api/hooks';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { useLastSaved } from '../lastSaved';
import type { RuleFieldProps } from './ruleValues';

type RuleFormState = Omit<RuleFieldProps, 'disabled'> & {
  /** Undefined while anything is missing or wrong. */
  draft: DraftRule | undefined;
  /** The first thing that stands in the way of saving. */
  problem: string | undefined;
  dirty: boolean;
  saving: boolean;
  submit: () => Promise<void>;
  close: () => void;
};

/** Nobody is told off for a choice that they have not come to yet. */
const NOT_YET: unknown[] = ['content_id', 'target_id'];

export function useRuleForm(initial: RuleInput, id: string | undefined): RuleFormState {
  const nav = useNav();
  const form = useSchemaForm(ruleInput, initial);
  const leave = useDiscardGuard(form.dirty);
  const values = { ...initial, ...form.watch() };
  const parsed = ruleInput.safeParse(values);
  const { isSubmitted } = form.formState;

  const issues = (parsed.error?.issues ?? []).filter(
    ({ path }) => isSubmitted || !NOT_YET.includes(path[0]),
  );
  const close = (): void => leave(() => nav.goBack());
  return {
    values,
    errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
    draft: parsed.data && { ...parsed.data, id },
    problem: issues[0]?.message ?? form.error,
    dirty: form.dirty,
    saving: form.saving,
    close,
    onChange: (changes) => {
      form.clearErrors();
      for (const field of Object.keys(changes) as (keyof RuleInput)[]) {
        form.setValue(field, changes[field], { shouldDirty: true });
      }
    },
    // Pausing is an action of its own, which saving must not undo.
    submit: form.submit(async ({ paused: _, ...body }) => {
      const rule = await (id
        ? save(ruleRoutes.update, { params: { id }, body })
        : save(ruleRoutes.create, { body }));
      useLastSaved.setState({ rule });
      toast.success(t('schedules.rule.saved'));
      close();
    }),
  };
}
