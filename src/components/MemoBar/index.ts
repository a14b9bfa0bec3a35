export * from './MemoBar';
