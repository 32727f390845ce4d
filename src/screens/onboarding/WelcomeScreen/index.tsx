import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { WelcomeArt, WelcomeCards, Wordmark } from '../../../assets';
import { Button, Text, Touchable } from '../../../components';
import { useCreateAccount } from '../../../modules/account/hooks';
import type { OnboardingScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { useStyles } from './styles';

export function WelcomeScreen({
  navigation,
}: OnboardingScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const theme = useTheme();
  const isFocused = useIsFocused();
  const createAccount = useCreateAccount();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <WelcomeArt />
      <SafeAreaView style={styles.screen}>
        <ScrollView
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
        >
          <View style={styles.wordmark}>
            <Wordmark size={32} colour={theme.colours.text.onAccent} />
          </View>
          <WelcomeCards />
          <View style={styles.statement}>
            <Text
              variant="heading2"
              tone="onAccent"
              align="center"
              role="heading"
            >
              {t('welcome.headline')}
            </Text>
            <Text tone="onAccent" align="center">
              {t('welcome.privacyStatement')}
            </Text>
          </View>
          <Button
            label={t('welcome.start')}
            loading={createAccount.isPending}
            onPress={() => createAccount.mutate()}
          />
          <Touchable
            style={styles.link}
            onPress={() => navigation.navigate('Privacy')}
          >
            <Text
              variant="label"
              tone="onAccent"
              align="center"
              style={styles.linkLabel}
            >
              {t('welcome.privacyLink')}
            </Text>
          </Touchable>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}
