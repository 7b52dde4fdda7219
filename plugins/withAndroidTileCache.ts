import { CodeGenerator, type ConfigPlugin, withMainApplication } from 'expo/config-plugins';

const CACHE_SIZE_BYTES = 100 * 1024 * 1024;

/**
 * Android's map loads tiles through `HttpURLConnection`, which has no disk cache by default, so a
 * recreated map is empty without a connection. This cache honors the tile server's cache headers.
 * React Native's own requests use OkHttp, which bypasses it.
 */
export const withAndroidTileCache: ConfigPlugin = (config) =>
  withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: `    runCatching { android.net.http.HttpResponseCache.install(java.io.File(cacheDir, "tiles"), ${CACHE_SIZE_BYTES}L) }`,
      tag: 'pacenote-tile-cache',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
