import {layerScreen} from '../components/layers/layerScreen';
import LayerTable from '../components/table/LayerTable';

const TableScreen = layerScreen(LayerTable);

export default TableScreen;
