import AtSign from 'lucide-react-native/icons/at-sign';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { SettingsRow } from '../../../../components';
import {
  useAssignAddress,
  useSuggestLocalPart,
} from '../../../../modules/addresses/hooks';
import { useActivePersona } from '../../../../modules/personas/hooks';
import { showToast } from '../../../../services/toast';
import { useTheme } from '../../../../theme';
import { AddressChangeConfirmation } from '../../components/AddressChangeConfirmation';

/** Assigns a random address: at once if the persona has none, otherwise after a confirmation. */
export function SuggestedAddressRow(): ReactElement {
  const { t } = useTranslation(['personas', 'common']);
  const { colours } = useTheme();
  const { id: personaId, address } = useActivePersona();
  const suggestLocalPart = useSuggestLocalPart();
  const [nextLocalPart, setNextLocalPart] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useAssignAddress();

  function assignAddress(localPart: string): void {
    mutate(
      { personaId, localPart, expiresAt: address?.expiresAt ?? null },
      { onSuccess: () => showToast(t('address.ready')) },
    );
  }

  function openConfirmation(): void {
    setNextLocalPart(suggestLocalPart());
    setIsConfirming(true);
  }

  return (
    <>
      <SettingsRow
        icon={address ? RefreshCw : AtSign}
        label={t(address ? 'address.change' : 'address.getSuggested')}
        disabled={isPending}
        trailing={
          isPending && (
            <ActivityIndicator
              aria-label={t('common:loading')}
              color={colours.text.muted}
            />
          )
        }
        onPress={
          address ? openConfirmation : () => assignAddress(suggestLocalPart())
        }
      />
      {address && (
        <AddressChangeConfirmation
          visible={isConfirming}
          previousAddress={address.address}
          nextLocalPart={nextLocalPart}
          onConfirm={() => assignAddress(nextLocalPart)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
