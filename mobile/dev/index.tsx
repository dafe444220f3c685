import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevApp } from './dev-app';

registerRootComponent(DevApp);
