import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../components';
import { useCopyText } from '../../../hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { ActivePersonaHeader } from '../../hub/components';
import { LocationMap } from '../components/LocationMap';
import { formatCoordinates } from '../formatting';

export function LocationScreen({
  route: { params: coordinates },
}: PersonaScreenProps<'Location'>): ReactElement {
  const { t } = useTranslation('media');
  const copyText = useCopyText();
  return (
    <Screen
      background="surface"
      gutter="list"
      header={<ActivePersonaHeader title={t('location.title')} />}
      footer={
        <Button
          variant="secondary"
          icon={Copy}
          label={t('location.copy')}
          onPress={() => copyText(formatCoordinates(coordinates))}
        />
      }
    >
      <LocationMap interactive coordinates={coordinates} />
    </Screen>
  );
}
