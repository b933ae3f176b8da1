export * from './box';
export * from './findReceipt';
export { toGrey, type ColourImage, type GreyImage, type Size } from './grey';
export * from './print';
export * from './readings';
