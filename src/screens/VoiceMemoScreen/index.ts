export * from './VoiceMemoScreen';
