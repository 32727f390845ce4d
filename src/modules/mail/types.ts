export interface MailModule {}
