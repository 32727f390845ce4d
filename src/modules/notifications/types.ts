export interface NotificationsModule {}
