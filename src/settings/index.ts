export * from './languages';
export * from './preferences';
