export * from './PrivacyBanner';
