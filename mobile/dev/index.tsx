import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import './browser.css';
import { DevApp } from './dev-app';
import { emulateNativeScrollViews } from './stand-ins/browser-scroll-views';

if (Platform.OS === 'web') emulateNativeScrollViews();

registerRootComponent(DevApp);
