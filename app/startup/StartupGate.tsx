import { Oxanium_400Regular } from '@expo-google-fonts/oxanium/400Regular';
import { Oxanium_500Medium } from '@expo-google-fonts/oxanium/500Medium';
import { Oxanium_600SemiBold } from '@expo-google-fonts/oxanium/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useData, useServices } from '@/app/AppContext';
import { FONT_FAMILIES } from '@/constants/typography';

import { LoadErrorScreen } from './ErrorScreens';
import { LoadingScreen } from './LoadingScreen';

const FONTS = {
  [FONT_FAMILIES.regular]: Oxanium_400Regular,
  [FONT_FAMILIES.medium]: Oxanium_500Medium,
  [FONT_FAMILIES.semiBold]: Oxanium_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Renders `children` once the fonts and the stored data have loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { hideSplashScreen } = useServices();
  const status = useData((state) => state.status);
  const [hasFonts, fontError] = useFonts(FONTS);
  const isLoading = status === 'loading' || !(hasFonts || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading, hideSplashScreen]);

  if (isLoading) return <LoadingScreen />;
  return status === 'ready' ? children : <LoadErrorScreen status={status} />;
}
