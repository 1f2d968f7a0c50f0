import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

/** In a browser, CanvasKit must load before any module that imports Skia. */
export function loadSkia(): Promise<void> {
  return LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
}
