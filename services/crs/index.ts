export {isWebMercator} from './crsCode';
export {isNorthingFirst} from './isNorthingFirst';
export {mapPositions} from './mapPositions';
export {toWgs84} from './toWgs84';
