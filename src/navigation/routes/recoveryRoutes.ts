import { BackupScreen } from '../../screens/recovery/BackupScreen';
import { RecoveryKeyScreen } from '../../screens/recovery/RecoveryKeyScreen';
import { ReplaceRecoveryKeyScreen } from '../../screens/recovery/ReplaceRecoveryKeyScreen';

export type RecoveryParamList = {
  Backup: undefined;
  RecoveryKey: undefined;
  ReplaceRecoveryKey: undefined;
};

export const recoveryScreens = {
  Backup: BackupScreen,
  RecoveryKey: RecoveryKeyScreen,
  ReplaceRecoveryKey: ReplaceRecoveryKeyScreen,
};
