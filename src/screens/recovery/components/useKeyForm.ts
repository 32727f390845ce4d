import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  formatRecoveryKey,
  parseRecoveryKey,
} from '../../../services/keys/writtenKey';

export interface KeyFormValues {
  writtenKey: string;
}

/** With `expectedKey`, any other well-formed key is an error too. */
export function useKeyForm(expectedKey?: string): UseFormReturn<KeyFormValues> {
  const { t } = useTranslation('recovery');
  const writtenKey = z.string().superRefine((text, context) => {
    const { key, problem } = parseRecoveryKey(text);
    if (problem) {
      context.addIssue(t(`field.${problem.type}`, { ...problem }));
    } else if (expectedKey && formatRecoveryKey(key) !== expectedKey) {
      context.addIssue(t('field.mismatch'));
    }
  });
  return useForm({
    mode: 'onChange',
    defaultValues: { writtenKey: '' },
    resolver: zodResolver(z.object({ writtenKey })),
  });
}
