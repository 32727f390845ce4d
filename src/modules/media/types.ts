export interface MediaModule {}
