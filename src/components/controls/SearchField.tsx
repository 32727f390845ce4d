import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Icon } from '../primitives/Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<
  TextFieldProps,
  'leading' | 'trailing'
> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TextField
      hideLabel
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      placeholder={label}
      {...props}
      leading={<Icon icon={Search} size={20} tone="muted" />}
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              label={t('clearSearch')}
              variant="plain"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  clearButton: { marginEnd: -spacing.md },
}));
