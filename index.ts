import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { Root } from '@/app/Root';
import { device } from '@/context/device';

void preventAutoHideAsync();
registerRootComponent(() => createElement(Root, { device }));
