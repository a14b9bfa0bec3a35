export * from './CaptureDeck';
