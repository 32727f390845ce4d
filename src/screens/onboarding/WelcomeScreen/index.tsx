import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { WelcomeArt, WelcomeCards, Wordmark } from '../../../assets';
import { Button, Notice, Text, Touchable } from '../../../components';
import {
  useCreateAccount,
  useIsDefaultServer,
  useRemovalNotice,
  useServerAddress,
} from '../../../modules/account/hooks';
import type { OnboardingScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { useStyles } from './styles';
import { WelcomeLink } from './WelcomeLink';

export function WelcomeScreen({
  navigation,
}: OnboardingScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const theme = useTheme();
  const isFocused = useIsFocused();
  const createAccount = useCreateAccount();
  const removalNotice = useRemovalNotice().data;
  const isDefaultServer = useIsDefaultServer();
  const address = useServerAddress();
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
          {removalNotice ? (
            <View style={styles.notice}>
              <Notice tone="warning" message={t(`welcome.${removalNotice}`)} />
            </View>
          ) : (
            <WelcomeCards />
          )}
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
            disabled={createAccount.isPending}
            onPress={() => navigation.navigate('Restore')}
          >
            <Text variant="row" tone="onAccent" align="center">
              {t('welcome.restore')}
            </Text>
          </Touchable>
          <View style={styles.links}>
            <WelcomeLink
              label={t('welcome.privacyLink')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <WelcomeLink
              label={
                isDefaultServer
                  ? t('welcome.otherServer')
                  : t('welcome.chosenServer', { address })
              }
              onPress={() => navigation.navigate('Server')}
            />
          </View>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}
