// Replaces expo-keep-awake under Jest, following ExpoKeepAwakeManager.kt.

/** Recreating the activity keeps `tags` and resets `hasWindowFlag`. */
export const nativeKeepAwake = { tags: new Set<string>(), hasWindowFlag: false };

export const expoKeepAwakeModule = {
  async activateKeepAwakeAsync(tag: string) {
    if (nativeKeepAwake.tags.size === 0) nativeKeepAwake.hasWindowFlag = true;
    nativeKeepAwake.tags.add(tag);
  },
  async deactivateKeepAwake(tag: string) {
    if (nativeKeepAwake.tags.delete(tag) && nativeKeepAwake.tags.size === 0) {
      nativeKeepAwake.hasWindowFlag = false;
    }
  },
};
