export * from './clearance';
export * from './dictationState';
export * from './journal';
export * from './liveDictation';
export * from './spokenLanguage';
export * from './spokenLanguages';
export * from './transcript';
export * from './transcription';
