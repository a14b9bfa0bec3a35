export * from './memoPlayer';
export * from './memoRecording';
export * from './recordingFiles';
