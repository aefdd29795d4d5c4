// In a browser Modals nest safely, and keep the focus inside.
export { Modal as default } from 'react-native';
