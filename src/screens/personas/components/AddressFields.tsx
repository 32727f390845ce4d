import Hourglass from 'lucide-react-native/icons/hourglass';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalPartProblem } from '../../../../common/addresses';
import { FormField, IconButton, Text } from '../../../components';
import { useServerInfo } from '../../../modules/account/hooks';
import { useSuggestLocalPart } from '../../../modules/addresses/hooks';
import type { AddressAvailability } from '../../../modules/addresses/hooks';
import { createStyles } from '../../../theme';
import type { AddressFormValues } from '../formSchemas';
import { ExpiryField } from './ExpiryField';

interface AddressFieldsProps {
  availability: AddressAvailability;
}

export function AddressFields({
  availability,
}: AddressFieldsProps): ReactElement {
  const { t } = useTranslation('personas');
  const styles = useStyles();
  const { control } = useFormContext<AddressFormValues>();
  const localPart = useController({ control, name: 'localPart' });
  const expiry = useController({ control, name: 'addressExpiresAt' });
  const mailDomain = useServerInfo().data?.mailDomain ?? '…';
  const suggestLocalPart = useSuggestLocalPart();
  const problem =
    availability === 'taken'
      ? availability
      : (localPart.fieldState.error?.message as LocalPartProblem | undefined);
  return (
    <>
      <FormField
        control={control}
        name="localPart"
        label={t('address.field')}
        error={problem && t(`address.problems.${problem}`)}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View style={styles.preview}>
        <View style={styles.previewText} aria-live="polite">
          <Text variant="labelStrong">{`${localPart.field.value.trim().toLowerCase()}@${mailDomain}`}</Text>
          <Text
            variant="meta"
            tone={availability === 'available' ? 'success' : 'muted'}
          >
            {t(`address.availability.${problem ? 'taken' : availability}`)}
          </Text>
        </View>
        <IconButton
          icon={Shuffle}
          label={t('address.suggest')}
          onPress={() => localPart.field.onChange(suggestLocalPart())}
        />
      </View>
      <ExpiryField
        subject="address"
        icon={Hourglass}
        value={expiry.field.value}
        isInPast={expiry.fieldState.invalid}
        onChange={expiry.field.onChange}
      />
    </>
  );
}

const useStyles = createStyles(theme => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    padding: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colours.background.ground,
  },
  previewText: { flex: 1 },
}));
