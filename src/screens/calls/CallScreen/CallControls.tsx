import Grip from 'lucide-react-native/icons/grip';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text, Touchable } from '../../../components';
import type { IconComponent, LabelledAction } from '../../../components';
import {
  isAwaitingAnswer,
  useCallController,
} from '../../../modules/calls/hooks';
import type { LiveCall } from '../../../modules/calls/types';
import { useIsUnlocked } from '../../../modules/lock/hooks';
import { useTheme } from '../../../theme';
import { useApplyRemedy } from '../hooks';
import { REMEDIES, REMEDY_BY_ERROR_CODE } from '../remedies';
import { useStyles } from './styles';

interface DiscProps extends LabelledAction {
  icon: IconComponent;
  /** Makes the disc a switch. */
  isOn?: boolean;
  fill?: 'control' | 'answer' | 'hangUp';
  /** A large disc shows its label. */
  isLarge?: boolean;
}

interface CallControlsProps {
  call: LiveCall;
  showsKeypad: boolean;
  onToggleKeypad(): void;
}

const DISC_SIZE = 56;
const LARGE_DISC_SIZE = 72;

function Disc({
  icon,
  label,
  isOn,
  fill = 'control',
  isLarge = false,
  onPress,
}: DiscProps): ReactElement {
  const styles = useStyles();
  const colours = useTheme().colours.call;
  const size = isLarge ? LARGE_DISC_SIZE : DISC_SIZE;
  const backgroundColor = colours[isOn ? 'controlActive' : fill];
  return (
    <Touchable
      accessibilityRole={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.centred}
    >
      <View
        style={[styles.disc, { width: size, height: size, backgroundColor }]}
      >
        <Icon
          icon={icon}
          colour={isOn ? colours.controlActiveText : colours.text}
        />
      </View>
      {isLarge && <Text variant="labelStrong">{label}</Text>}
    </Touchable>
  );
}

function EndedControls({ call }: { call: LiveCall }): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const { dismissCall } = useCallController();
  const applyRemedy = useApplyRemedy();
  const isUnlocked = useIsUnlocked();
  const name =
    call.endReason === 'creditExhausted'
      ? 'topUp'
      : call.failure && REMEDY_BY_ERROR_CODE[call.failure];
  return (
    <>
      {name && isUnlocked && (
        <Button
          label={t(REMEDIES[name].actionKey)}
          onPress={() => {
            dismissCall();
            applyRemedy({ name });
          }}
        />
      )}
      <Button
        label={t('common:close')}
        variant="secondary"
        onPress={dismissCall}
      />
    </>
  );
}

export function CallControls({
  call,
  showsKeypad,
  onToggleKeypad,
}: CallControlsProps): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { answerCall, endCall, setControls } = useCallController();

  if (call.phase === 'ended') {
    return <EndedControls call={call} />;
  }
  if (isAwaitingAnswer(call)) {
    return (
      <View style={styles.answerRow}>
        <Disc
          isLarge
          icon={PhoneOff}
          fill="hangUp"
          label={t('screen.decline')}
          onPress={endCall}
        />
        <Disc
          isLarge
          icon={Phone}
          fill="answer"
          label={t('screen.answer')}
          onPress={answerCall}
        />
      </View>
    );
  }
  return (
    <>
      {call.isOnHold && (
        <Button
          label={t('screen.resume')}
          onPress={() => setControls({ isOnHold: false })}
        />
      )}
      <View style={styles.capsule}>
        <Disc
          icon={MicOff}
          label={t('screen.mute')}
          isOn={call.isMuted}
          onPress={() => setControls({ isMuted: !call.isMuted })}
        />
        <Disc
          icon={Volume2}
          label={t('screen.speaker')}
          isOn={call.isSpeakerOn}
          onPress={() => setControls({ isSpeakerOn: !call.isSpeakerOn })}
        />
        {call.type === 'outside' && (
          <Disc
            icon={Grip}
            label={t('screen.keypad')}
            isOn={showsKeypad}
            onPress={onToggleKeypad}
          />
        )}
        <Disc
          icon={PhoneOff}
          fill="hangUp"
          label={t('screen.hangUp')}
          onPress={endCall}
        />
      </View>
    </>
  );
}
