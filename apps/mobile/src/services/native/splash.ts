import * as SplashScreen from "expo-splash-screen";
import type { SplashService } from "../splash";

export function createNativeSplash(): SplashService {
  void SplashScreen.preventAutoHideAsync();
  return { hide: SplashScreen.hide };
}
