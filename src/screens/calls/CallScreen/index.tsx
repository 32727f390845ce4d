import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { formatNumber } from '../../../../common/dialling';
import { Avatar, IconButton, Notice, Screen, Text } from '../../../components';
import { useCallController } from '../../../modules/calls/hooks';
import type { LiveCall } from '../../../modules/calls/types';
import { BRAND_COLOUR, getTheme, ThemeContext } from '../../../theme';
import { Keypad } from '../components/Keypad';
import { useCallPersona, useRemoteName } from '../hooks';
import { CallControls } from './CallControls';
import { CallDetails } from './CallDetails';
import { useStyles } from './styles';

interface CallScreenProps {
  call: LiveCall;
  onMinimise(): void;
}

const AVATAR_SIZE = 120;
const MAX_VISIBLE_DIGITS = 16;

function TopBar({ call, onMinimise }: CallScreenProps): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const persona = useCallPersona(call);
  return (
    <View style={styles.topBar}>
      <IconButton
        icon={ChevronDown}
        label={t('screen.minimise')}
        variant="plain"
        onPress={onMinimise}
      />
      <View style={styles.persona}>
        {persona?.number && (
          <View style={styles.personaPill}>
            <Text
              variant="labelStrong"
              tone="onAccent"
              numberOfLines={1}
              style={styles.personaName}
            >
              {persona.name}
            </Text>
            <Text variant="meta" tone="onAccent" tabular>
              {formatNumber(persona.number.e164)}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.topBarSide} />
    </View>
  );
}

function CallLayout({ call, onMinimise }: CallScreenProps): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { sendDigits } = useCallController();
  const remoteName = useRemoteName(call);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const [digits, setDigits] = useState('');
  const showsKeypad = isKeypadOpen && call.phase === 'active';

  function sendDigit(digit: string): void {
    sendDigits(digit);
    setDigits((digits + digit).slice(-MAX_VISIBLE_DIGITS));
  }

  return (
    <Screen
      scroll
      gutter="form"
      header={<TopBar call={call} onMinimise={onMinimise} />}
      footer={
        <View style={styles.footer}>
          <CallControls
            call={call}
            showsKeypad={showsKeypad}
            onToggleKeypad={() => setIsKeypadOpen(!showsKeypad)}
          />
        </View>
      }
    >
      <View style={styles.content}>
        {/* Replaces the avatar, so that a small phone shows it without scrolling. */}
        {!showsKeypad && call.lineChange && (
          <Notice
            tone="warning"
            title={t(`lineChange.${call.lineChange}`)}
            message={t('lineChange.message')}
          />
        )}
        {!showsKeypad && !call.lineChange && (
          <View style={styles.halo}>
            <View style={styles.halo}>
              <Avatar
                name={call.remoteE164 ? remoteName : ''}
                size={AVATAR_SIZE}
              />
            </View>
          </View>
        )}
        <CallDetails
          call={call}
          title={showsKeypad && digits ? digits : remoteName}
          isCompact={showsKeypad}
          onLeave={onMinimise}
        />
        {showsKeypad && <Keypad onPressKey={sendDigit} />}
      </View>
    </Screen>
  );
}

/** Dark in both colour schemes, and in the colour of the call's own persona. */
export function CallScreen(props: CallScreenProps): ReactElement {
  const persona = useCallPersona(props.call);
  return (
    <ThemeContext value={getTheme('dark', persona?.colour ?? BRAND_COLOUR)}>
      <StatusBar barStyle="light-content" />
      <CallLayout {...props} />
    </ThemeContext>
  );
}
