export * from './ProgressDialog';
