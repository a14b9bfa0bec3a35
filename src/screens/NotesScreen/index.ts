export * from './NotesScreen';
