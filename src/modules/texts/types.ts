export interface TextsModule {}
