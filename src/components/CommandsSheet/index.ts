export * from './CommandsSheet';
