export * from './AboutSection';
export * from './DataSection';
export * from './PreferenceSections';
