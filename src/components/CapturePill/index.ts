export * from './CapturePill';
