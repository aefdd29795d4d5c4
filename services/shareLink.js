import { Share } from 'react-native';
import { API_ADDRESS } from './apiAddress';

/** The backend serves the web app too, so this link opens for someone without the phone app. */
export const linkTo = (path) => API_ADDRESS.replace(/\/api$/, () => path);

/** Resolves to 'offered', 'copied' or 'failed'. */
export const shareLink = ({ title, url }) =>
  Share.share({ title, message: `${title}\n${url}` }).then(
    () => 'offered',
    () => 'failed',
  );
