export * from './host.web';
