export * from './Rising';
