export * from './TemplatesScreen';
