export * from './PrivacyScreen';
