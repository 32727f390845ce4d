import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../../common/dialling';
import { Header } from '../../../components';
import { useActivePersona } from '../../../modules/personas/hooks';

interface HubHeaderProps {
  actions?: ReactNode;
}

/** The header of each of the Hub's tabs. */
export function HubHeader({ actions }: HubHeaderProps): ReactElement {
  const { t } = useTranslation('hub');
  const navigation = useNavigation();
  const { name, number } = useActivePersona();
  return (
    <Header
      title={name}
      subtitle={number ? formatNumber(number.e164) : t('noNumber.caption')}
      onBack={() => navigation.goBack()}
      actions={actions}
    />
  );
}
