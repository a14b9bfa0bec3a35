export * from './NoteRow';
