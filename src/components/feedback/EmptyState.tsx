import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Illustration } from '../../assets';
import type { IllustrationName } from '../../assets';
import { createStyles } from '../../theme';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import type { LabelledAction } from '../primitives/Touchable';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: LabelledAction;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Illustration name={illustration} />
      <View style={styles.texts}>
        <Text role="heading" variant="subhead" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { width: '100%', maxWidth: 300, gap: spacing.xs },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.sm },
}));
