import type { ReactElement } from 'react';
import { Text, Touchable } from '../../../components';
import type { LabelledAction } from '../../../components';
import { useStyles } from './styles';

export function WelcomeLink({ label, onPress }: LabelledAction): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.link} onPress={onPress}>
      <Text
        variant="meta"
        tone="onAccent"
        align="center"
        style={styles.linkLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}
