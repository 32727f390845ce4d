import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '../../../../../common/limits';
import { IconButton, Text } from '../../../../components';
import type { IconComponent, LabelledAction } from '../../../../components';
import { createStyles, useTheme } from '../../../../theme';

interface ComposerFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** The disc beside the pill. It is also disabled while `value` is too long. */
  action: LabelledAction & { icon: IconComponent; disabled: boolean };
  /** Inside the pill, before the input. */
  leading?: ReactNode;
  /** Inside the pill, above the input. */
  children?: ReactNode;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

const MIN_HEIGHT = 56;
const MAX_HEIGHT = 120;
const ACTION_BUTTON_SIZE = 52;

export function ComposerField({
  action,
  leading,
  children,
  ...inputProps
}: ComposerFieldProps): ReactElement {
  const { t } = useTranslation('messages');
  const theme = useTheme();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const excessLength = inputProps.value.trim().length - MAX_MESSAGE_LENGTH;
  return (
    <>
      {excessLength > 0 && (
        <Text variant="label" tone="danger" role="alert">
          {t('composer.tooLong', { count: excessLength })}
        </Text>
      )}
      <View style={styles.row}>
        <View
          style={[styles.pill, isExpanded && styles.expandedPill]}
          onLayout={({ nativeEvent }) =>
            setIsExpanded(Math.round(nativeEvent.layout.height) > MIN_HEIGHT)
          }
        >
          {children}
          <View style={styles.row}>
            <View style={styles.leading}>{leading}</View>
            <TextInput
              {...inputProps}
              accessibilityLabel={t('composer.label')}
              placeholder={t('composer.label')}
              placeholderTextColor={theme.colours.text.muted}
              selectionColor={theme.colours.text.accent}
              multiline
              style={styles.input}
            />
          </View>
        </View>
        <View style={styles.action}>
          <IconButton
            {...action}
            variant="inverse"
            size={ACTION_BUTTON_SIZE}
            round
            disabled={action.disabled || excessLength > 0}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colours, radii, spacing, typography }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  pill: {
    flex: 1,
    borderRadius: MIN_HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: colours.background.muted,
  },
  expandedPill: { borderRadius: radii.panel },
  leading: { padding: spacing.xs },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_HEIGHT,
    maxHeight: MAX_HEIGHT,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colours.text.primary,
  },
  action: {
    height: MIN_HEIGHT,
    justifyContent: 'center',
    marginStart: spacing.sm,
  },
}));
