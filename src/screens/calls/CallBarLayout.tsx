import Phone from 'lucide-react-native/icons/phone';
import { useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../../components';
import { useLiveCall } from '../../modules/calls/hooks';
import type { LiveCall } from '../../modules/calls/types';
import { useCallUiStore } from '../../store/callUi.store';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { useCallPersona, useStatusText } from './hooks';

const BAR_TEXT_PROPS = {
  variant: 'labelStrong',
  tone: 'onAccent',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

function CallBar({ call }: { call: LiveCall }): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const persona = useCallPersona(call);
  const statusText = useStatusText(call);
  return (
    <Touchable
      aria-label={t('screen.return')}
      onPress={() => useCallUiStore.setState({ minimisedCallId: null })}
      style={[styles.bar, { paddingTop: top }]}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.row}>
        <Icon icon={Phone} size={18} tone="onAccent" />
        {call.phase !== 'ended' && (
          <Text {...BAR_TEXT_PROPS} style={styles.fill}>
            {t('screen.return')} · {persona?.name}
          </Text>
        )}
        <Text {...BAR_TEXT_PROPS} tabular style={styles.status}>
          {statusText}
        </Text>
      </View>
    </Touchable>
  );
}

/** While a call is minimised, a bar above `children` leads back to it. */
export function CallBarLayout({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const call = useLiveCall();
  const minimisedCallId = useCallUiStore(state => state.minimisedCallId);
  const hasBar = call !== null && call.id === minimisedCallId;
  const contentInsets = useMemo(
    () => (hasBar ? { ...insets, top: 0 } : insets),
    [hasBar, insets],
  );
  return (
    <View style={styles.fill}>
      {hasBar && <CallBar call={call} />}
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStyles(({ colours, sizes, spacing }) => ({
  fill: { flex: 1 },
  bar: { backgroundColor: colours.call.answer },
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  status: { flexShrink: 1 },
}));
