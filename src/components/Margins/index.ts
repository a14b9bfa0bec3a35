export * from './Margins';
