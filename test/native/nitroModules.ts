const mockHybridObjects = {};
const mockHostComponents = {};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: name => mockHybridObjects[name]},
  getHostComponent: name => mockHostComponents[name],
  callback: listener => listener,
}));

export const registerHybridObject = (name: string, hybridObject: object) => {
  mockHybridObjects[name] = hybridObject;
};

export const registerHostComponent = (name: string, component) => {
  mockHostComponents[name] = component;
};
