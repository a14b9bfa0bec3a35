export * from './TagSheet';
