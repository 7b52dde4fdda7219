import { useRouter } from 'expo-router';

/** Goes back, or to the map when a link opened the screen with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
