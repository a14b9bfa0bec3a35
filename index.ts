import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './App';
import { usePhoneDevice } from './src/device/usePhoneDevice';

function Sayleaf(): ReactElement {
  return createElement(App, { device: usePhoneDevice() });
}

registerRootComponent(Sayleaf);
