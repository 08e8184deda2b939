import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { emulatePhone } from './browser/emulatePhone';
import { createPreviewServices } from './browser/previewServices';
import { applyScenarios } from './scenarios';

const query = new URLSearchParams(window.location.search);
const services = createPreviewServices(query.get('link'));
applyScenarios(services, query.get('scenario')?.split(',') ?? []);
window.previewServices = services;
emulatePhone();

function Preview() {
  return <App services={services} />;
}

registerRootComponent(Preview);
