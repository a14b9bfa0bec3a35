export * from './FolderSheet';
