export * from './Scrubber';
