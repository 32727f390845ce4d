import { accountEndpoints } from '../../../../common/wire/accounts';
import type { ServerContext } from '../../context';
import type { AccountsModule } from './service';
import { isMmsEnabled, isTextingEnabled } from '../../config/texts';
import {
  isOutsideCallingEnabled,
  isAppCallingEnabled,
} from '../../config/calls';
import { isOutgoingMailEnabled } from '../../config/mail';

export function registerAccountsRoutes(
  { http, config }: ServerContext,
  accounts: AccountsModule,
): void {
  http.selfSignedRoute(
    accountEndpoints.create,
    async ({ publicKey, body, networkKey }) => {
      await accounts.createAccount(
        { ...body, devicePublicKey: publicKey },
        networkKey,
      );
      return {};
    },
  );

  http.unsignedRoute(accountEndpoints.getServerInfo, () => ({
    mailDomain: config.MAIL_DOMAIN,
    features: {
      appCalls: isAppCallingEnabled(config),
      outsideMms: isMmsEnabled(config),
      outsideTexts: isTextingEnabled(config),
      outsideCalls: isOutsideCallingEnabled(config),
      outgoingMail: isOutgoingMailEnabled(config),
    },
  }));
}
