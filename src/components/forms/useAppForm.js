import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlays/overlayContexts';
import { useReportFailure } from '../states/useReportFailure';

/**
 * Returns react-hook-form's form with two additions: `submit()`, and `confirmDiscard()`, which
 * resolves to whether the input may be dropped. Leaving the screen asks the same question.
 *
 * @param {object} options
 * @param {import('yup').ObjectSchema} options.schema
 * @param {object} options.defaultValues Give every field one, named as in the API.
 * @param {(values: object) => Promise<unknown>} options.onSubmit Let an API error propagate: its
 *   field errors appear beside the fields, and otherwise its message above the SubmitButton.
 *   Resolve to false if nothing was saved, as after a declined confirmation.
 * @param {boolean} [options.shouldConfirmDiscard]
 */
export function useAppForm({ schema, defaultValues, onSubmit, shouldConfirmDiscard = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const reportFailure = useReportFailure();
  const form = useForm({ defaultValues, resolver: yupResolver(schema) });
  // `onSubmit` usually navigates away before `formState.isSubmitting` has rendered.
  const isSubmittingRef = useRef(false);
  const hasUnsavedInput = shouldConfirmDiscard && form.formState.isDirty;

  async function confirmDiscard() {
    if (!hasUnsavedInput || isSubmittingRef.current) {
      return true;
    }
    return confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  function showFailure(error) {
    const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
      ([name]) => name in defaultValues,
    );
    for (const [name, message] of fieldErrors) {
      form.setError(name, { type: 'server', message }, { shouldFocus: true });
    }
    if (fieldErrors.length === 0) {
      form.setError('root.submit', { message: reportFailure(error) });
    }
  }

  async function submitValues(values) {
    try {
      const isCancelled = (await onSubmit(values)) === false;
      if (!isCancelled) form.reset(form.getValues());
    } catch (error) {
      showFailure(error);
    }
  }

  async function submit() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { ...form, submit, confirmDiscard };
}
