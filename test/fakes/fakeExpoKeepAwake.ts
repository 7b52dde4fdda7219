// Replaces expo-keep-awake under Jest, following ExpoKeepAwakeManager.kt.

/** The tags outlive the activity. The flag belongs to its window. */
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
