export interface NotificationsDevice {}
