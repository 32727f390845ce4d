import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components';
import { useCallUiStore } from '../../../store/callUi.store';
import { useApplyRemedy } from '../hooks';
import { REMEDIES, REMEDY_BY_ERROR_CODE } from '../remedies';

export function RefusalSheet(): ReactElement | null {
  const { t } = useTranslation(['calls', 'errors']);
  const applyRemedy = useApplyRemedy();
  const currentRefusal = useCallUiStore(state => state.refusal);
  // The sheet stays mounted while it closes, and only then runs its action.
  const [refusal, setRefusal] = useState(currentRefusal);
  if (currentRefusal && currentRefusal !== refusal) {
    setRefusal(currentRefusal);
  }
  const name = refusal && REMEDY_BY_ERROR_CODE[refusal.code];
  if (!name) {
    return null;
  }
  const { icon, titleKey, actionKey } = REMEDIES[name];
  return (
    <ConfirmationSheet
      visible={currentRefusal !== null}
      icon={icon}
      title={t(titleKey)}
      message={t(`errors:${refusal.code}`)}
      confirmLabel={t(actionKey)}
      onConfirm={() => applyRemedy({ name, input: refusal.input })}
      onClose={() => useCallUiStore.setState({ refusal: null })}
    />
  );
}
