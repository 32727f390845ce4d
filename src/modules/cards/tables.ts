import type { LinkedCard } from './types';

declare module '../../services/database/tables' {
  interface Tables {
    linkedCards: LinkedCard;
  }
}
