import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components';
import { createStyles } from '../../../../theme';
import { Bubble } from './Bubble';

export function GapBubble(): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <Bubble isOutgoing={false} style={styles.outline}>
      <Text variant="label" tone="muted">
        {t('bubble.gap')}
      </Text>
    </Bubble>
  );
}

const useStyles = createStyles(theme => ({
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.colours.border.strong,
    backgroundColor: theme.colours.background.surface,
  },
}));
