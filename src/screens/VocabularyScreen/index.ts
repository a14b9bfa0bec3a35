export * from './VocabularyScreen';
