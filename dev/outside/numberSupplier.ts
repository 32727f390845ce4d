import { stockFictionalNumbers } from './numberStock';
import type { OutsideService } from './types';

export async function startNumberSupplier(): Promise<OutsideService> {
  return {
    attachServer: server => stockFictionalNumbers(server.context.database),
  };
}
