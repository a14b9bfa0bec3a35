export * from './noteLock';
