import './platform/runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { KeyboardRoot } from './platform/keyboard';
import { App } from './shell/App';

registerRootComponent(() => createElement(KeyboardRoot, null, createElement(App)));
