export * from './LiveTranscript';
