import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, Text } from '../../../components';
import type { IconComponent } from '../../../components';
import { createStyles } from '../../../theme';

export interface Fact {
  icon: IconComponent;
  text: string;
  tone?: 'warning';
}

export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {facts.map(({ icon, text, tone }) => (
        <View key={text} style={styles.row}>
          <IconTile icon={icon} size={32} tone={tone} />
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  text: { flex: 1, alignSelf: 'center' },
}));
