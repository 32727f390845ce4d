export {
  formatDate,
  formatDateTime,
  formatDayLabel,
  formatListTimestamp,
  formatRelativeTime,
  formatTime,
} from './dates';
export { getErrorMessage } from './getErrorMessage';
export { getInitials } from './getInitials';
export { findForeignNumber, formatInlineNumber } from './phoneNumbers';
export { formatByteSize, formatDuration, formatMoney } from './quantities';
