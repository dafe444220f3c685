import { BarlowCondensed_700Bold_Italic } from '@expo-google-fonts/barlow-condensed/700Bold_Italic';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_500Medium } from '@expo-google-fonts/work-sans/500Medium';
import { WorkSans_500Medium_Italic } from '@expo-google-fonts/work-sans/500Medium_Italic';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';

import { getAppInstance } from './app-instance';

/** Loads the fonts and the rider's data. Returns true once the first screen can be drawn. */
export function useStartup(): boolean {
  const services = useServices();
  const { logger } = services;
  const [isDataLoaded, setIsDataLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({
    BarlowCondensed_700Bold_Italic,
    // Otherwise each icon is blank until it has loaded this font, after the splash screen.
    Ionicons,
    WorkSans_400Regular,
    WorkSans_500Medium,
    WorkSans_500Medium_Italic,
    WorkSans_600SemiBold,
  });

  useEffect(() => {
    void getAppInstance(services)
      .loadData()
      .then(() => setIsDataLoaded(true));
  }, [services]);

  useEffect(() => {
    if (fontError) logger.logError('Load fonts', fontError);
  }, [fontError, logger]);

  return isDataLoaded && (areFontsLoaded || fontError !== null);
}
