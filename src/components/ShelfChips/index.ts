export * from './ShelfChips';
