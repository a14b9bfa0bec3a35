import { registerRootComponent } from 'expo';
import { useAudioRecorder } from 'expo-audio';
import { useMemo, type ReactElement } from 'react';
import { App } from '../App';
import { createRecorder, RECORDING_OPTIONS } from '../src/device/recorder';
import { BaselineInput } from './browser/BaselineInput';
import { createBrowserHost } from './browser/browserHost';
import { switchableRecorder } from './browser/realMicrophone';
import { Workbench } from './panel/Workbench';
import { createSimulatedPhone, type Phone } from './phone/simulatedPhone';

declare global {
  var phone: Phone;
}

globalThis.phone = createSimulatedPhone(createBrowserHost());

function SimulatedSayleaf(): ReactElement {
  const realRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const device = useMemo(
    () => ({
      ...phone.device,
      recorder: switchableRecorder(
        phone.device.recorder,
        createRecorder(realRecorder),
        phone.conditions,
      ),
    }),
    [realRecorder],
  );
  return (
    <Workbench phone={phone}>
      {location.hash === '#baseline-input' ? <BaselineInput /> : <App device={device} />}
    </Workbench>
  );
}

registerRootComponent(SimulatedSayleaf);
