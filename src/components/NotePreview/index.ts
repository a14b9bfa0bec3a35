export * from './NotePreview';
