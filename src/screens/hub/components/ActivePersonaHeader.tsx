import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { formatNumber } from '../../../../common/dialling';
import { PersonaHeader } from '../../../components';
import { useActivePersona } from '../../../modules/personas/hooks';

interface ActivePersonaHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a screen above the Hub: its title, a back button and the acting persona. */
export function ActivePersonaHeader(
  props: ActivePersonaHeaderProps,
): ReactElement {
  const navigation = useNavigation();
  const { name, number } = useActivePersona();
  return (
    <PersonaHeader
      {...props}
      personaName={name}
      personaNumber={number ? formatNumber(number.e164) : undefined}
      onBack={() => navigation.goBack()}
    />
  );
}
