export {isWebMercator} from './crsCode';
export {isNorthingFirst} from './isNorthingFirst';
export {mapPositions} from './mapPositions';
export {fromWgs84, toWgs84} from './toWgs84';
