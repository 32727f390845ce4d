import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../components';
import { useConnectionStatus } from '../../../modules/account/hooks';
import { createStyles } from '../../../theme';

/** Most connections complete sooner, and a banner for them would only shift the list. */
const BANNER_DELAY_MS = 1500;

const APPEARANCE_BY_STATUS = {
  connecting: { icon: RefreshCw, tone: 'accent' },
  offline: { icon: WifiOff, tone: 'warning' },
  rejected: { icon: ShieldAlert, tone: 'danger' },
} as const;

/** Brings its own list gutters. Renders nothing while connected. */
export function ConnectionBanner({
  offlineMessage,
}: {
  offlineMessage?: string;
}): ReactElement | null {
  const { t } = useTranslation('hub');
  const styles = useStyles();
  const status = useConnectionStatus();
  const isConnected = status === 'connected';
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (isConnected) {
      return undefined;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), BANNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isConnected]);

  if (isConnected || (status === 'connecting' && !hasDelayElapsed)) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Notice
        {...APPEARANCE_BY_STATUS[status]}
        message={
          status === 'offline' && offlineMessage
            ? offlineMessage
            : t(`connection.${status}`)
        }
      />
    </View>
  );
}

const useStyles = createStyles(theme => ({
  banner: {
    paddingHorizontal: theme.spacing.md,
    paddingBottom: theme.spacing.sm,
  },
}));
