export * from './AddField';
