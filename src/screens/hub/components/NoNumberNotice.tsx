import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../components';
import type { PersonaNavigation } from '../../../navigation/types';
import { createStyles } from '../../../theme';

interface NoNumberNoticeProps {
  purpose: 'calls' | 'messages';
}

/** Shown above the history of a persona that has released its number. Brings its own list gutters. */
export function NoNumberNotice({ purpose }: NoNumberNoticeProps): ReactElement {
  const { t } = useTranslation('hub');
  const navigation = useNavigation<PersonaNavigation>();
  return (
    <View style={useStyles().notice}>
      <Notice
        pinned
        icon={Phone}
        message={t(`noNumber.${purpose}`)}
        action={{
          label: t('noNumber.action'),
          onPress: () => navigation.navigate('NumberPicker'),
        }}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
