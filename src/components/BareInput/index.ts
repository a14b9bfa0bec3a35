export * from './BareInput';
