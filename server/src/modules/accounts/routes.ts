import { accountEndpoints } from '../../../../common/wire/accounts';
import type { ServerContext } from '../../context';
import type { AccountsModule } from './service';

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
  }));
}
