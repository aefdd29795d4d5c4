// All that the stack navigator needs of the whole of React Native: see metro.config.cjs.
export { InteractionManager } from 'react-native';
