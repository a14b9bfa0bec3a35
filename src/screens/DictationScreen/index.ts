export * from './DictationScreen';
