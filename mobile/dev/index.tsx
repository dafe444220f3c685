import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import './browser.css';
import { DevApp } from './dev-app';

registerRootComponent(DevApp);
