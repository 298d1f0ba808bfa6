import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

suppressClickAfterDrag();

// Skia's web build reads CanvasKit when it is imported, so the app loads afterwards.
void LoadSkiaWeb({
  locateFile: () => Asset.fromModule(canvasKitWasm).uri,
}).then(() => registerRootComponent(require('./PreviewApp').PreviewApp));
