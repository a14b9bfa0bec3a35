import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { SpeechLibrary } from '../../src/device/speechLibrary';
import type { Observable, Recorder } from '../../src/types';
import type { Conditions } from '../phone/conditions';

// Each of these goes to the browser's microphone if the panel asks for that as a run starts.

export function switchableSpeech(
  standIn: SpeechLibrary,
  conditions: Observable<Conditions>,
): SpeechLibrary {
  const real: SpeechLibrary = ExpoSpeechRecognitionModule;
  let inUse = standIn;
  return {
    ...standIn,
    addListener(name, listener) {
      const subscriptions = [standIn, real].map((library) => library.addListener(name, listener));
      return { remove: () => subscriptions.forEach((each) => each.remove()) };
    },
    stop: () => inUse.stop(),
    abort: () => inUse.abort(),
    start(options) {
      // A browser cannot hear a file, and would open the microphone instead.
      inUse = conditions.getState().realMicrophone && !options.audioSource ? real : standIn;
      inUse.start(options);
    },
  };
}

export function switchableRecorder(
  standIn: Recorder,
  real: Recorder,
  conditions: Observable<Conditions>,
): Recorder {
  let inUse = standIn;
  return {
    requestPermission() {
      inUse = conditions.getState().realMicrophone ? real : standIn;
      return inUse.requestPermission();
    },
    start: () => inUse.start(),
    pause: () => inUse.pause(),
    resume: () => inUse.resume(),
    read: () => inUse.read(),
    stop: () => inUse.stop(),
  };
}
