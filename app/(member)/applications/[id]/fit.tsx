export { FitScreen as default } from '../../../../src/components/fit/FitScreen';
