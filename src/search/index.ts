export * from './noteSearch';
