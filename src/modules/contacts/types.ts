export interface ContactsModule {}
