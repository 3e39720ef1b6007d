export {createFeatureSummary} from './featureSummary';
export {timeSpanOf} from './timeSpanOf';
