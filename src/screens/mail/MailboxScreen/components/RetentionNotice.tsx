import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components';
import { useEmptyFolder } from '../../../../modules/mail/hooks';
import { useActivePersona } from '../../../../modules/personas/hooks';
import { DeleteConfirmation } from '../../components/DeleteConfirmation';

export function RetentionNotice({
  folder,
}: {
  folder: 'trash' | 'blocked';
}): ReactElement {
  const { t } = useTranslation('mail');
  const emptyFolder = useEmptyFolder(useActivePersona().id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        message={t('mailbox.retention')}
        action={{
          label: t(`deletion.${folder}.action`),
          onPress: () => setIsConfirming(true),
        }}
      />
      <DeleteConfirmation
        visible={isConfirming}
        title={t(`deletion.${folder}.title`)}
        onConfirm={() => emptyFolder.mutate(folder)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
