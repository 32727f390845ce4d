import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconButton, Text } from '../../../components';
import { useCopyText } from '../../../hooks';
import { createStyles } from '../../../theme';

interface LineCardProps {
  title: string;
  caption: string;
  isExpiring?: boolean;
  copyLabel: string;
  clipboardText: string;
}

/** A persona's number or address, with a button that copies it. */
export function LineCard({
  title,
  caption,
  isExpiring,
  copyLabel,
  clipboardText,
}: LineCardProps): ReactElement {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="row">{title}</Text>
        <Text variant="label" tone={isExpiring ? 'warning' : 'muted'}>
          {caption}
        </Text>
      </View>
      <IconButton
        icon={Copy}
        variant="plain"
        label={copyLabel}
        onPress={() => copyText(clipboardText)}
      />
    </Card>
  );
}

const useStyles = createStyles(theme => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingRight: theme.spacing.xs,
  },
  text: { flex: 1, gap: 2 },
}));
