export * from './FoldersScreen';
