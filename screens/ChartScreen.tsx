import {layerScreen} from '../components/layers/layerScreen';
import LayerChart from '../components/chart/LayerChart';

const ChartScreen = layerScreen(LayerChart);

export default ChartScreen;
