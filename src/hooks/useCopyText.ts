import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../services/toast';
import { useDevice } from './useDevice';

/** Returns a function that writes `text` to the clipboard and confirms with a toast. */
export function useCopyText({ isSecret = false } = {}): (text: string) => void {
  const { clipboard } = useDevice();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (text: string) =>
      isSecret ? clipboard.writeSecret(text) : clipboard.writeText(text),
    onSuccess: () => showToast(t('copied')),
  }).mutate;
}
