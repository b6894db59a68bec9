export * from './FairnessReport';
