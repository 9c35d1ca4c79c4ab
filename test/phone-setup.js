// Stand-ins for what only a phone has. The kernel behind the C++ module's calls is the real one, as wasm.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-battery', () => ({ useLowPowerMode: () => false }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('@react-three/fiber', () => ({ Canvas: () => null }));
jest.mock('@shopify/react-native-skia', () => ({ loadData: () => new Promise(() => {}) }));
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    disableSessionManagement: jest.fn(),
    observeAudioInterruptions() {},
    addSystemEventListener() {},
  },
  AudioContext: class {
    createWorkletSourceNode(fill) {
      global.playBlock = () => fill([new Float32Array(480), new Float32Array(480)], 480);
      return { connect() {}, start() {} };
    }
    async resume() {}
    async suspend() {}
  },
}));
jest.mock('engine-kernel', () => {
  const wasm = new WebAssembly.Module(require('node:fs').readFileSync('build/kernel.wasm'));
  let kernel;
  return {
    load(definition, controls) {
      kernel = require('@/core/run/instance').instantiateWasm(wasm);
      kernel.definition.set(new Float64Array(definition));
      kernel.controls.set(new Float64Array(controls));
      kernel.init();
    },
    render: (_left, _right, frames) => kernel.render(frames),
    readSnapshot: (buffer) => (kernel && new Float64Array(buffer).set(kernel.snapshot), true),
    setControl: (control, value) => kernel && (kernel.controls[control] = value),
    addToControl: (control, value) => kernel && (kernel.controls[control] += value),
  };
});
