import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmationSheet } from '../../../components';

export function UnlinkButton({ onUnlink }: { onUnlink(): void }): ReactElement {
  const { t } = useTranslation('cards');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('unlink.action')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        icon={Unlink}
        title={t('unlink.title')}
        message={t('unlink.message')}
        confirmLabel={t('unlink.confirm')}
        destructive
        onConfirm={onUnlink}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
