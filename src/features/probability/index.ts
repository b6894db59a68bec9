export * from './OddsLine';
export * from './OddsSheet';
