export interface CardsModule {}
