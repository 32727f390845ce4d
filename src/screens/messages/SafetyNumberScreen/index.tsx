import Copy from 'lucide-react-native/icons/copy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  IconTile,
  QueryBoundary,
  Screen,
  Text,
} from '../../../components';
import { useCopyText } from '../../../hooks';
import { useSafetyNumber } from '../../../modules/messages/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { ActivePersonaHeader } from '../../hub/components';
import { useFormatContext } from '../hooks/useFormatContext';
import { useStyles } from './styles';

export function SafetyNumberScreen({
  route,
}: PersonaScreenProps<'SafetyNumber'>): ReactElement {
  const { ownLineId, lineId, party } = route.params;
  const { t, getName } = useFormatContext();
  const styles = useStyles();
  const copyText = useCopyText();
  const query = useSafetyNumber(ownLineId, lineId, party);

  return (
    <Screen
      scroll
      gutter="list"
      header={<ActivePersonaHeader title={t('safety.title')} />}
    >
      <QueryBoundary query={query}>
        {safetyNumber =>
          safetyNumber ? (
            <View style={styles.content}>
              <Card style={styles.card}>
                <IconTile icon={ShieldCheck} size={64} round />
                <Text variant="subhead" align="center">
                  {getName(party)}
                </Text>
                <View style={styles.digits} testID="safety-number">
                  {safetyNumber.split(' ').map((digits, index) => (
                    <Text
                      key={index}
                      variant="row"
                      align="center"
                      tabular
                      style={styles.group}
                    >
                      {digits}
                    </Text>
                  ))}
                </View>
              </Card>
              <Text variant="body" tone="muted" align="center">
                {t('safety.explanation')}
              </Text>
              <Button
                variant="secondary"
                icon={Copy}
                label={t('safety.copy')}
                onPress={() => copyText(safetyNumber)}
              />
            </View>
          ) : (
            <EmptyState
              illustration="messages"
              title={t('safety.emptyTitle')}
              message={t('safety.emptyMessage')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
