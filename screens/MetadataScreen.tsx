import {layerScreen} from '../components/layers/layerScreen';
import LayerMetadata from '../components/metadata/LayerMetadata';

const MetadataScreen = layerScreen(LayerMetadata);

export default MetadataScreen;
