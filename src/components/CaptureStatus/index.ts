export * from './CaptureStatus';
