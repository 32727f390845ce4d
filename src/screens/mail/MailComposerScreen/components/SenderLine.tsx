import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppError } from '../../../../../common/errors';
import {
  isPersonaAddress,
  parseAddressList,
} from '../../../../../common/mailRecipients';
import { Notice, Text } from '../../../../components';
import { useServerInfo } from '../../../../modules/account/hooks';
import type { Draft } from '../../../../modules/mail/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import type { PersonaNavigation } from '../../../../navigation/types';
import { createStyles } from '../../../../theme';
import { getErrorMessage } from '../../../../utils';
import { EncryptionMark } from '../../components/Marks';

/** The address that the mail leaves from, and whether it will be end-to-end encrypted. */
export function SenderLine({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const navigation = useNavigation<PersonaNavigation>();
  const address = useActivePersona().address?.address;
  const mailDomain = useServerInfo().data?.mailDomain;
  const recipients = parseAddressList(`${draft.to},${draft.cc}`);
  if (!address) {
    return (
      <Notice
        tone="warning"
        message={getErrorMessage(new AppError('PERSONA_HAS_NO_ADDRESS'))}
        action={{
          label: t('mailbox.getAddress'),
          onPress: () => navigation.navigate('NewAddress'),
        }}
      />
    );
  }
  return (
    <View style={styles.line}>
      <Text variant="label">{t('composer.from', { address })}</Text>
      <View style={styles.mark}>
        {mailDomain !== undefined && recipients.length > 0 && (
          <EncryptionMark
            isEndToEnd={recipients.every(recipient =>
              isPersonaAddress(recipient, mailDomain),
            )}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  line: { paddingHorizontal: spacing.sm },
  // Reserved, so that the fields stay still when the mark appears.
  mark: { minHeight: typography.meta.lineHeight },
}));
