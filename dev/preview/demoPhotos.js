import { Asset } from 'expo-asset';

export const demoPhotoUris = [
    require('../demo/assets/broken-tile.jpg'),
    require('../demo/assets/wall-crack.jpg'),
    require('../demo/assets/exposed-rebar.jpg'),
    require('../demo/assets/insulation-gap.jpg'),
    require('../demo/assets/broken-tile-repaired.jpg'),
].map((asset) => Asset.fromModule(asset).uri);
